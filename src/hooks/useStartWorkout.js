import { useNavigation } from '@react-navigation/native';
import { confirmAction } from 'components/dialog';
import { usePlayer, usePlayerState } from 'context/PlayerContext';
import { useAccess } from './membership';
import { useProfile } from './profile';
import { useAction } from './useAction';
import { useInstructor } from './useInstructor';

/** Returns `startWorkout(workout)`, which replaces the calling screen with the Player. */
export function useStartWorkout() {
  const navigation = useNavigation();
  const player = usePlayer();
  const runningSession = usePlayerState(({ session }) => session);
  const { weightKg } = useProfile();
  const { instructor } = useInstructor();
  const { requireAccess } = useAccess();

  function confirmReplacement() {
    return confirmAction({
      title: `End ${runningSession.workoutName}?`,
      message: 'That workout is still open. Starting this one ends it and saves what you’ve done.',
      confirmLabel: 'End it and start',
    });
  }

  const [startWorkout] = useAction(async (workout) => {
    if (!navigation.isFocused()) return;
    if (runningSession && !(await confirmReplacement())) return;
    await player.start({
      workout,
      planDayId: workout.planDay?.id,
      instructorId: instructor.id,
      weightKg,
    });
    navigation.replace('Player');
  });

  return (workout) => requireAccess(workout, () => startWorkout(workout));
}
