import { TIERS } from '@quickfire/domain';

// Titles are in the order of TIERS.
const ACHIEVEMENT_FAMILIES = {
  sessions: {
    icon: 'flash',
    titles: ['First Spark', 'Ten Down', 'Fifty Club', 'Century', 'Unstoppable'],
    formatCriterion: (count) => (count === 1 ? '1 workout' : `${count} workouts`),
  },
  exercises: {
    icon: 'shapes',
    titles: ['Mix It Up', 'Explorer', 'All-Rounder', 'Collector', 'Done It All'],
    formatCriterion: (count) => `${count} exercises`,
  },
  streak: {
    icon: 'flame',
    titles: ['Warming Up', 'Full Week', 'On Fire', 'Wildfire', 'Inferno'],
    formatCriterion: (count) => `${count}-day streak`,
  },
};

/** Adds `title`, `criterion` and `icon` to a result of calculateAchievements. */
export function describeAchievement(achievement) {
  const { icon, titles, formatCriterion } = ACHIEVEMENT_FAMILIES[achievement.family];
  return {
    ...achievement,
    icon,
    title: titles[TIERS.indexOf(achievement.tier)],
    criterion: formatCriterion(achievement.threshold),
  };
}
