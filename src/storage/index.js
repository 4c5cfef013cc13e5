import { createChangeRepository } from './changeRepository';
import { prepareDatabase } from './database';
import { createDeviceValueRepository } from './deviceValueRepository';
import { createMessageRepository } from './messageRepository';
import { createPlanRepository } from './planRepository';
import { createProfileRepository } from './profileRepository';
import { createProgressRepository } from './progressRepository';
import { createSessionRepository } from './sessionRepository';
import { createStreakRepository } from './streakRepository';
import { createWorkoutRepository } from './workoutRepository';

// Each user has a separate file, so that no account sees or syncs another's records.
function getDatabaseName(userId) {
  return `user-${userId}.db`;
}

export async function openStorage({ databases, clock }, userId) {
  const database = await prepareDatabase(await databases.open(getDatabaseName(userId)));
  const dependencies = { database, clock, userId };
  return {
    changes: createChangeRepository(dependencies),
    deviceValues: createDeviceValueRepository(dependencies),
    messages: createMessageRepository(dependencies),
    plans: createPlanRepository(dependencies),
    profiles: createProfileRepository(dependencies),
    progress: createProgressRepository(dependencies),
    sessions: createSessionRepository(dependencies),
    streaks: createStreakRepository(dependencies),
    workouts: createWorkoutRepository(dependencies),
    close: database.close,
  };
}

export function deleteStorage({ databases }, userId) {
  return databases.delete(getDatabaseName(userId));
}
