import { BOXING_TRAINER } from './boxingTrainer';
import { CALM_COACH } from './calmCoach';
import { CHEERLEADER } from './cheerleader';
import { DRILL_SERGEANT } from './drillSergeant';
import { ROBOT } from './robot';
import { YOGI } from './yogi';

/**
 * The instructors in display order. `lines` holds the alternatives for each kind of cue. In the
 * ready, start, next and rest lines, `{exercise}` is the placeholder for the exercise's name. Pause
 * lines are captions and are never spoken.
 */
export const INSTRUCTORS = [DRILL_SERGEANT, CHEERLEADER, CALM_COACH, BOXING_TRAINER, YOGI, ROBOT];

export function findInstructor(instructorId) {
  return INSTRUCTORS.find(({ id }) => id === instructorId);
}
