import { StyleSheet } from 'react-native';
import { Circle as SvgCircle, Svg } from 'react-native-svg';
import { useTheme } from 'theme';
import { Circle } from './layout';

/** Each of `arcs` is `{ start, length, isFilled }`, in fractions of a turn from the top. */
function Ring({ size, strokeWidth, arcs, children }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <Circle size={size}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {arcs.map(({ start, length, isFilled }, index) => (
          <SvgCircle
            key={index}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={isFilled ? colors.premiumFill : colors.overlayTrack}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[length * circumference, circumference]}
            transform={`rotate(${start * 360 - 90} ${center} ${center})`}
          />
        ))}
      </Svg>
      {children}
    </Circle>
  );
}

const SEGMENT_GAP = 0.026;

export function SegmentedRing({ segmentCount, filledCount, ...props }) {
  const arcs = Array.from({ length: segmentCount }, (_, index) => ({
    start: index / segmentCount + SEGMENT_GAP / 2,
    length: 1 / segmentCount - SEGMENT_GAP,
    isFilled: index < filledCount,
  }));
  return <Ring strokeWidth={props.size / 26} arcs={arcs} {...props} />;
}

export function ProgressRing({ fraction, ...props }) {
  const arcs = [
    { start: 0, length: 1 },
    { start: 0, length: fraction, isFilled: true },
  ];
  return <Ring strokeWidth={8} arcs={arcs.filter(({ length }) => length > 0)} {...props} />;
}
