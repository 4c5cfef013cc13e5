import { Image, StyleSheet } from 'react-native';
import { useServices } from 'context/ServicesContext';
import { AVATAR_COLORS } from 'theme/colors';
import { Circle } from './layout';
import { Text } from './Text';

function selectColor(username) {
  const checksum = [...username].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** The initial stays under the photo, so it shows while the photo loads and when offline. */
export function Avatar({ user: { username, avatarUrl }, size }) {
  const { apiUrl } = useServices();
  return (
    <Circle
      aria-hidden
      size={size}
      style={{ overflow: 'hidden', backgroundColor: selectColor(username) }}
    >
      <Text
        variant="title"
        color="onFill"
        maxScale={1}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.54 }}
      >
        {username[0].toUpperCase()}
      </Text>
      {avatarUrl && (
        <Image source={{ uri: new URL(avatarUrl, apiUrl).href }} style={StyleSheet.absoluteFill} />
      )}
    </Circle>
  );
}
