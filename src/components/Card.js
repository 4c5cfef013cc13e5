import { View } from 'react-native';
import { RADII, createStyleHook } from 'theme';
import { Touchable } from './Touchable';

/** A card is a button when it has `onPress`. `isRow` lays its children out horizontally. */
export function Card({ padding, gap = 12, isRow, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        isRow && styles.row,
        padding !== undefined && { padding },
        { gap },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.surface, ...shadows.card },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
