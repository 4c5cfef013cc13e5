import { RADII, createStyleHook } from 'theme';
import { CheckCircle } from '../CheckCircle';
import { LockIcon } from '../IconCircle';
import { Column } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function OptionCard({ picture, label, description, isSelected, isLocked, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${description}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {picture}
      <Column isFlexible gap={2}>
        <Text variant="headline" color={isSelected ? 'primaryForeground' : 'onSurface'}>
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
