import { memo } from 'react';
import { Icon } from './Icon';
import { Circle } from './layout';

export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primaryForeground' },
  filled: { background: 'primaryFill', foreground: 'onFill' },
  neutral: { background: 'surfaceMuted', foreground: 'onSurface' },
  muted: { background: 'surfaceMuted', foreground: 'onSurfaceMuted' },
  plain: { background: 'transparent', foreground: 'onSurfaceMuted' },
  positive: { background: 'positiveContainer', foreground: 'positiveForeground' },
  warning: { background: 'secondaryContainer', foreground: 'secondaryForeground' },
  negative: { background: 'negativeContainer', foreground: 'negativeForeground' },
  premium: { background: 'premiumFill', foreground: 'onPremium' },
  lock: { background: 'onPremium', foreground: 'premiumFill' },
  overlay: { background: 'overlayFill', foreground: 'onFill' },
  overlayLight: { background: 'overlayLight', foreground: 'onFill' },
};

export const IconCircle = memo(function IconCircle({ icon, size, tone = 'primary', style }) {
  const { background, foreground } = TONES[tone];
  return (
    <Circle size={size} color={background} style={style}>
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </Circle>
  );
});

export function LockIcon({ size = 28, style }) {
  return <IconCircle icon="lock-closed" tone="lock" size={size} style={style} />;
}
