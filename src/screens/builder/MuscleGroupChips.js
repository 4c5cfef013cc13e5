import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { MUSCLE_GROUP_LABELS } from 'catalog/labels';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { PAGE_MARGIN, RADII, createStyleHook } from 'theme';

const CHIPS = [[null, 'All'], ...Object.entries(MUSCLE_GROUP_LABELS)];

/** `value` is a muscle group, or null for all. */
export const MuscleGroupChips = memo(function MuscleGroupChips({ value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Muscle group"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {CHIPS.map(([muscleGroup, label]) => {
        const isSelected = muscleGroup === value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(muscleGroup)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="label" color={isSelected ? 'onFill' : 'onSurface'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 4 },
  target: { paddingVertical: 4 },
  chip: {
    paddingHorizontal: 16,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: colors.outlineMuted,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
