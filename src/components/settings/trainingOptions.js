import { GOALS, GOAL_LABELS, LEVELS, LEVEL_LABELS } from '@quickfire/domain';
import { findExercise } from 'catalog/exercises';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { ExerciseThumbnail } from '../exercise/ExerciseThumbnail';
import { Column } from '../layout';
import { OptionCard } from './OptionCard';

const GOAL_DETAILS = {
  fit: { description: 'More energy and stamina', exerciseId: 'jumping-jacks' },
  weight: { description: 'Fast, high-burn circuits', exerciseId: 'high-knees' },
  strength: { description: 'Build full-body strength', exerciseId: 'push-up' },
};

const LEVEL_DETAILS = {
  1: { description: 'Easy moves, no jumping', exerciseId: 'march-in-place' },
  2: { description: 'I work out now and then', exerciseId: 'lunge' },
  3: { description: 'I train most weeks', exerciseId: 'push-up-rotation' },
};

function TrainingOptions({
  groupLabel,
  options,
  labelsByOption,
  detailsByOption,
  value,
  onChange,
}) {
  const thumbnailSize = useIsNarrowScreen() ? 64 : 84;
  return (
    <Column role="radiogroup" aria-label={groupLabel} gap={12}>
      {options.map((option) => {
        const { description, exerciseId } = detailsByOption[option];
        return (
          <OptionCard
            key={option}
            picture={<ExerciseThumbnail exercise={findExercise(exerciseId)} size={thumbnailSize} />}
            label={labelsByOption[option]}
            description={description}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        );
      })}
    </Column>
  );
}

export function GoalOptions(props) {
  return (
    <TrainingOptions
      groupLabel="Goal"
      options={GOALS}
      labelsByOption={GOAL_LABELS}
      detailsByOption={GOAL_DETAILS}
      {...props}
    />
  );
}

export function LevelOptions(props) {
  return (
    <TrainingOptions
      groupLabel="Level"
      options={LEVELS}
      labelsByOption={LEVEL_LABELS}
      detailsByOption={LEVEL_DETAILS}
      {...props}
    />
  );
}
