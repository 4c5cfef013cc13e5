import { RADII, createStyleHook, useTheme } from 'theme';
import { CheckCircle } from '../CheckCircle';
import { LockIcon } from '../IconCircle';
import { Column } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_FONT_SCALE_WITH_PICTURE = 1.3;

export function OptionCard({ picture, label, description, isSelected, isLocked, onPress }) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${description}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {fontScale <= MAX_FONT_SCALE_WITH_PICTURE && picture}
      <Column isFlexible gap={2}>
        <Text
          variant="headline"
          maxScale={1.7}
          color={isSelected ? 'primaryForeground' : 'onSurface'}
        >
          {label}
        </Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {description}
        </Text>
      </Column>
      {isLocked ? <LockIcon /> : <CheckCircle isChecked={isSelected} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.outlineMuted,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryContainer },
}));
