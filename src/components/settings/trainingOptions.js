import { GOALS, LEVELS } from '@quickfire/domain';
import { findExercise } from 'catalog/exercises';
import { GOAL_DETAILS, LEVEL_DETAILS } from 'catalog/labels';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { ExerciseThumbnail } from '../exercise/ExerciseThumbnail';
import { Column } from '../layout';
import { OptionCard } from './OptionCard';

function TrainingOptions({ groupLabel, options, detailsByOption, value, onChange }) {
  const thumbnailSize = useIsNarrowScreen() ? 64 : 84;
  return (
    <Column role="radiogroup" aria-label={groupLabel} gap={12}>
      {options.map((option) => {
        const { label, description, exerciseId } = detailsByOption[option];
        return (
          <OptionCard
            key={option}
            picture={<ExerciseThumbnail exercise={findExercise(exerciseId)} size={thumbnailSize} />}
            label={label}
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
    <TrainingOptions groupLabel="Goal" options={GOALS} detailsByOption={GOAL_DETAILS} {...props} />
  );
}

export function LevelOptions(props) {
  return (
    <TrainingOptions
      groupLabel="Level"
      options={LEVELS}
      detailsByOption={LEVEL_DETAILS}
      {...props}
    />
  );
}
