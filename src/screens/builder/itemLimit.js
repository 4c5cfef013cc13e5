import { WORKOUT_LIMITS } from '@quickfire/domain';

export const ITEM_LIMIT_MESSAGE = `A workout can have up to ${WORKOUT_LIMITS.itemCount.max} exercises.`;
