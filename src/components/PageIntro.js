import { StyleSheet } from 'react-native';
import { useIsShortScreen } from 'hooks/screenSize';
import { IconCircle } from './IconCircle';
import { Column } from './layout';
import { Text } from './Text';

/** A centred icon, title and explanation at the top of a page. */
export function PageIntro({ icon, title, children }) {
  const isShort = useIsShortScreen();
  return (
    <Column gap={8} isCentered style={styles.intro}>
      {!isShort && <IconCircle icon={icon} size={80} style={styles.icon} />}
      <Text role="heading" variant="titleLarge" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceMuted" isCentered style={styles.text}>
        {children}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: 12 },
  icon: { marginBottom: 8 },
  text: { alignSelf: 'stretch' },
});
