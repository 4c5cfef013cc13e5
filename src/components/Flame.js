import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { FLAME_COLORS } from 'theme/colors';

const OUTER_PATH =
  'M54 2C55 21 66 30 78 44C86 53 92 64 92 78C92 101 73 118 50 118C27 118 8 101 8 78C8 63 14 52 24 42C25 50 28 56 34 59C30 36 37 15 54 2Z';
const CORE_PATH =
  'M53 62C55 75 69 80 69 94C69 105 61 112 50 112C39 112 31 105 31 94C31 80 46 76 53 62Z';

export function Flame({ height, isActive = true }) {
  const gradientId = useId();
  const { top, bottom, core } = isActive ? FLAME_COLORS.active : FLAME_COLORS.inactive;
  return (
    <Svg width={height / 1.2} height={height} viewBox="0 0 100 120">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Path d={OUTER_PATH} fill={`url(#${gradientId})`} />
      <Path d={CORE_PATH} fill={core} />
    </Svg>
  );
}
