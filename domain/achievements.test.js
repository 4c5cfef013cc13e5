import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAchievements, sortAchievementsByRecency } from './achievements.js';
import { addDays } from './dates.js';
import { listBestStreakDates } from './streak.js';

function createSessions(dayOffsets) {
  return dayOffsets.map((dayOffset) => {
    const localDate = addDays('2027-01-01', dayOffset);
    return { id: `day-${dayOffset}`, localDate, startedAt: `${localDate}T07:00:00.000Z` };
  });
}

function calculateForSessions(sessions, firstSessionPerExercise = []) {
  const bestStreakDates = listBestStreakDates(sessions.map(({ localDate }) => localDate));
  return calculateAchievements({
    completedSessions: sessions,
    bestStreakSessions: sessions.filter(({ localDate }) => bestStreakDates.includes(localDate)),
    firstSessionPerExercise,
    currentDate: '2027-06-01',
  });
}

function findAchievement(achievements, achievementId) {
  return achievements.find(({ id }) => id === achievementId);
}

test('the tenth completed session earns sessions-beginner', () => {
  const achievements = calculateForSessions(createSessions([...Array(12).keys()]));
  assert.equal(findAchievement(achievements, 'sessions-beginner').earningSession.id, 'day-9');
});

test('the session with the tenth distinct exercise earns exercises-novice', () => {
  const [first, second] = createSessions([0, 1]);
  const achievements = calculateForSessions([], [...Array(9).fill(first), second, second]);
  assert.equal(findAchievement(achievements, 'exercises-novice').earningSession, second);
});

test('a second 3-day streak does not earn streak-novice again', () => {
  const achievements = calculateForSessions(createSessions([0, 1, 2, 10, 11, 12]));
  assert.equal(findAchievement(achievements, 'streak-novice').earningSession.id, 'day-2');
});

test('a streak on dates from a wrong clock earns nothing', () => {
  const achievements = calculateForSessions(createSessions([900, 901, 902]));
  assert.equal(findAchievement(achievements, 'streak-novice').earningSession, null);
});

test('streak progress counts the best streak', () => {
  const achievements = calculateForSessions(createSessions([0, 1, 2, 3, 10]));
  assert.equal(findAchievement(achievements, 'streak-beginner').progressCount, 4);
});

test('sortAchievementsByRecency lists the newest earned, then the nearest unearned', () => {
  const achievements = sortAchievementsByRecency(calculateForSessions(createSessions([0, 1, 2])));
  assert.deepEqual(
    achievements.slice(0, 3).map(({ id }) => id),
    ['streak-novice', 'sessions-novice', 'streak-beginner'],
  );
});
