import { getIsoWeekRange } from '@quickfire/domain';
import { z } from 'zod';

const leaderboardQuerySchema = z.object({
  week: z.string().refine(getIsoWeekRange, 'Expected an ISO week such as 2027-W01'),
});

export async function registerLeaderboardRoute(app) {
  app.get('/leaderboard', async ({ user, query }) => {
    const { week } = leaderboardQuerySchema.parse(query);
    return { week, entries: await app.services.friends.listLeaderboardEntries(user, week) };
  });
}
