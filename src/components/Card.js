import { View } from 'react-native';
import { RADII, createStyleHook } from 'theme';
import { Touchable } from './Touchable';

/** A card is a button when it has `onPress`. `isRow` lays its children out horizontally. */
export function Card({ padding = 16, gap = 12, isRow, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isRow && styles.row, { padding, gap }, style]} {...props} />
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, ...shadows.card },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
