import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { createStyleHook } from 'theme';
import { TIER_COLORS } from 'theme/colors';
import { Icon } from '../Icon';
import { Circle, Column } from '../layout';

const OUTER_HEXAGON = 'M48 8l34.6 20v40L48 88 13.4 68V28z';
const INNER_HEXAGON = 'M48 15l28.6 16.5v33L48 81 19.4 64.5v-33z';
const HIGHLIGHT = 'M46 11.5q2-1 4 0l28 16.2L16 66l-.6-2V31q0-2 2-3z';

function SolidHexagon({ highlight, base }) {
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1="30"
          y1="10"
          x2="80"
          y2="125"
        >
          <Stop offset="0" stopColor={highlight} />
          <Stop offset="1" stopColor={base} />
        </LinearGradient>
      </Defs>
      <Path
        d={OUTER_HEXAGON}
        fill={gradient}
        stroke={gradient}
        strokeWidth={14}
        strokeLinejoin="round"
      />
      <Path d={INNER_HEXAGON} fill={base} stroke={base} strokeWidth={8} strokeLinejoin="round" />
      <Path d={HIGHLIGHT} fill="white" opacity={0.12} />
    </>
  );
}

export function Badge({ tier, icon, size, isEarned = true }) {
  const styles = useStyles();
  const tierColors = TIER_COLORS[tier];
  return (
    <Column isCentered style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 96 96" style={StyleSheet.absoluteFill}>
        {isEarned ? (
          <SolidHexagon {...tierColors} />
        ) : (
          <Path
            d={OUTER_HEXAGON}
            fill="none"
            stroke={tierColors.highlight}
            strokeOpacity={0.4}
            strokeWidth={8}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <Icon name={icon} size={Math.round(size * 0.42)} color={isEarned ? 'onFill' : 'outline'} />
      {!isEarned && (
        <Circle size={24} color="onSurfaceMuted" style={styles.lock}>
          <Icon name="lock-closed" size={11} color="surface" />
        </Circle>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  lock: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
