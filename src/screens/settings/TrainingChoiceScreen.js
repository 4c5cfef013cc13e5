import { confirmAction } from 'components/dialog';
import { ScreenHeader } from 'components/headers';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { GoalOptions, LevelOptions } from 'components/settings/trainingOptions';
import { usePlan, useStartPlan } from 'hooks/plan';
import { useProfile, useSaveProfile } from 'hooks/profile';
import { useAction } from 'hooks/useAction';
import { useCloseScreen } from 'hooks/useCloseScreen';

/** Edits the profile's `field`, 'goal' or 'level', which also replaces an unfinished plan. */
function TrainingChoiceScreen({ title, field, Options }) {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const plan = usePlan();
  const startPlan = useStartPlan();
  const closeScreen = useCloseScreen();

  const [chooseValue] = useAction(async (value) => {
    if (value !== profile[field] && plan?.nextDay) {
      const isConfirmed = await confirmAction({
        title: 'Replace your plan?',
        message: `You’re on day ${plan.nextDay.dayIndex}. A new ${field} starts a new plan from day 1. Your history and streak stay.`,
        confirmLabel: 'Start a new plan',
        variant: 'primary',
      });
      if (!isConfirmed) return;
      await startPlan({ ...profile, [field]: value });
    }
    await saveProfile({ [field]: value });
    closeScreen();
  });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <Options value={profile[field]} onChange={chooseValue} />
      </ScrollContent>
    </Screen>
  );
}

export function GoalScreen() {
  return <TrainingChoiceScreen title="Goal" field="goal" Options={GoalOptions} />;
}

export function LevelScreen() {
  return <TrainingChoiceScreen title="Level" field="level" Options={LevelOptions} />;
}
