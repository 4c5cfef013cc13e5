import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'theme';

export const ICON_FONT_ASSETS = Ionicons.font;

/** A decorative Ionicon. `color` is a colour token. */
export function Icon({ name, size = 20, color = 'onSurface', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

/** Marks a row that opens another screen. */
export function Chevron({ style }) {
  return <Icon name="chevron-forward" size={18} color="onSurfaceMuted" style={style} />;
}
