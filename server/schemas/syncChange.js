import {
  EFFORT_RATINGS,
  GOALS,
  LEVELS,
  PLAN_DAY_COUNT,
  PLAN_STATUSES,
  REMINDER_TIME_PATTERN,
  WEIGHT_KG,
  WORKOUT_LIMITS,
  getSessionStatus,
  getWorkoutDurationSec,
  isLocalDate,
} from '@quickfire/domain';
import { z } from 'zod';
import { formatValidationError, uuidSchema, workoutNameSchema } from './fields.js';

const MAX_ITEM_COUNT = WORKOUT_LIMITS.itemCount.max;
const MAX_DURATION_SEC = getWorkoutDurationSec({
  itemCount: MAX_ITEM_COUNT,
  workSec: WORKOUT_LIMITS.workSec.max,
  restSec: WORKOUT_LIMITS.restSec.max,
});
const MAX_SESSION_KCAL = 10_000;
const MAX_CATALOG_ID_LENGTH = 64;
// Admits a wrong clock, and leaves later edits a range that still has four-digit years.
const TIMESTAMP_YEAR = { min: 1970, max: 2999 };
const TYPES_KEYED_BY_USER_ID = ['profile', 'streak'];

const createIntegerSchema = ({ min, max }) => z.int().min(min).max(max);
const createNullableSchema = (schema) => schema.nullable().default(null);

const timestampSchema = z.iso
  .datetime()
  .refine((text) => {
    const year = new Date(text).getUTCFullYear();
    return year >= TIMESTAMP_YEAR.min && year <= TIMESTAMP_YEAR.max;
  }, `Expected a year from ${TIMESTAMP_YEAR.min} to ${TIMESTAMP_YEAR.max}`)
  .transform((text) => new Date(text).toISOString());
const localDateSchema = z.string().refine(isLocalDate, 'Expected a date as YYYY-MM-DD');
const catalogIdSchema = z
  .string()
  .max(MAX_CATALOG_ID_LENGTH)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');

const profileSchema = z.object({
  goal: z.enum(GOALS),
  level: z.literal(LEVELS),
  weightKg: createNullableSchema(z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max)),
  instructorId: catalogIdSchema,
  reminderTime: createNullableSchema(z.string().regex(REMINDER_TIME_PATTERN)),
  healthSync: z.boolean(),
  createdAt: timestampSchema,
});

const workoutItemSchema = z.object({
  exerciseId: catalogIdSchema,
  position: createIntegerSchema({ min: 0, max: MAX_ITEM_COUNT - 1 }),
});

const workoutSchema = z.object({
  name: workoutNameSchema,
  items: z.array(workoutItemSchema).min(WORKOUT_LIMITS.itemCount.min).max(MAX_ITEM_COUNT),
  workSec: createIntegerSchema(WORKOUT_LIMITS.workSec),
  restSec: createIntegerSchema(WORKOUT_LIMITS.restSec),
  deleted: z.boolean(),
});

const sessionSchema = z
  .object({
    workoutId: uuidSchema,
    workoutName: workoutNameSchema,
    planDayId: createNullableSchema(uuidSchema),
    startedAt: timestampSchema,
    localDate: localDateSchema,
    durationSec: createIntegerSchema({ min: 0, max: MAX_DURATION_SEC }),
    completedItems: z.int().min(0),
    totalItems: createIntegerSchema(WORKOUT_LIMITS.itemCount),
    completedExerciseIds: z.array(catalogIdSchema).max(MAX_ITEM_COUNT),
    status: z.string(),
    kcal: z.number().min(0).max(MAX_SESSION_KCAL),
    effort: createNullableSchema(z.enum(EFFORT_RATINGS)),
  })
  .refine((session) => session.completedItems <= session.totalItems, {
    path: ['completedItems'],
    error: 'Expected at most totalItems',
  })
  .refine((session) => session.status === getSessionStatus(session), {
    path: ['status'],
    error: 'Expected the status that follows from completedItems and totalItems',
  });

const planDaySchema = z.object({
  id: uuidSchema,
  dayIndex: createIntegerSchema({ min: 1, max: PLAN_DAY_COUNT }),
  workoutId: uuidSchema,
});

const planSchema = z.object({
  goal: z.enum(GOALS),
  level: z.literal(LEVELS),
  startDate: localDateSchema,
  status: z.enum(PLAN_STATUSES),
  days: z.array(planDaySchema).length(PLAN_DAY_COUNT),
});

const streakSchema = z.object({
  current: z.int32().min(0),
  best: z.int32().min(0),
  lastDay: createNullableSchema(localDateSchema),
});

function createChangeSchema(type, dataSchema) {
  return z.object({
    type: z.literal(type),
    id: uuidSchema,
    updatedAt: timestampSchema,
    data: dataSchema,
  });
}

const changeSchema = z.discriminatedUnion('type', [
  createChangeSchema('profile', profileSchema),
  createChangeSchema('workout', workoutSchema),
  createChangeSchema('session', sessionSchema),
  createChangeSchema('plan', planSchema),
  createChangeSchema('streak', streakSchema),
]);

/** Returns `{ change }`, without unknown fields, or `{ error }`. */
export function parseSyncChange(input, userId) {
  const { data: change, error } = changeSchema.safeParse(input);
  if (error) return { error: formatValidationError(error) };
  if (TYPES_KEYED_BY_USER_ID.includes(change.type) && change.id !== userId) {
    return { error: 'id: Expected the id of the authenticated user' };
  }
  return { change };
}
