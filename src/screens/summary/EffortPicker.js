import { SectionHeader } from 'components/headers';
import { Icon } from 'components/Icon';
import { Row } from 'components/layout';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { useSaveEffort } from 'hooks/sessions';
import { useAction } from 'hooks/useAction';
import { RADII, createStyleHook } from 'theme';

const EFFORT_OPTIONS = [
  { effort: 'easy', label: 'Easy', icon: 'leaf' },
  { effort: 'right', label: 'Just right', icon: 'thumbs-up' },
  { effort: 'hard', label: 'Hard', icon: 'flame' },
];

export function EffortPicker({ session }) {
  const styles = useStyles();
  const [saveEffort] = useAction(useSaveEffort(session.id));
  return (
    <>
      <SectionHeader title="How did that feel?" detail="Optional" />
      <Row role="radiogroup" aria-label="Effort" gap={10} style={styles.options}>
        {EFFORT_OPTIONS.map(({ effort, label, icon }) => {
          const isSelected = effort === session.effort;
          return (
            <Touchable
              key={effort}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => saveEffort(effort)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={isSelected ? 'primaryForeground' : 'onSurfaceMuted'}
              />
              <Text
                variant="label"
                color={isSelected ? 'primaryForeground' : 'onSurface'}
                isCentered
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { alignItems: 'stretch' },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 76,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.outlineMuted,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryContainer },
}));
