import { MS_PER_HOUR, calculateStreak } from '@quickfire/domain';
import { ApiError } from '../errors.js';
import { presentPublicUser } from './userViews.js';

const PAGE_SIZE = 50;
const MIN_UTC_OFFSET_MS = -12 * MS_PER_HOUR;

export function createTrainerInboxService({ repositories, clock, config }) {
  /** Lists unanswered threads, oldest first, and then answered ones, newest first. */
  async function listThreads(pageNumber) {
    const lastMessages = await repositories.messages.listLatestPerUser();
    lastMessages.sort((a, b) => a.sequence - b.sequence);
    const questions = lastMessages.filter(({ fromTrainer }) => !fromTrainer);
    const replies = lastMessages.filter(({ fromTrainer }) => fromTrainer).reverse();
    const endIndex = pageNumber * PAGE_SIZE;
    const page = [...questions, ...replies].slice(endIndex - PAGE_SIZE, endIndex);

    const users = await repositories.users.listByIds(page.map(({ userId }) => userId));
    const membersById = new Map(users.map((user) => [user.id, presentPublicUser(user, config)]));
    return {
      threads: page
        // An account can be deleted between the two queries.
        .filter(({ userId }) => membersById.has(userId))
        .map((lastMessage) => ({ member: membersById.get(lastMessage.userId), lastMessage })),
      unansweredCount: questions.length,
      hasMore: lastMessages.length > endIndex,
    };
  }

  /** Trainers see only members who have written. `profile` is null until the first sync. */
  async function getMemberSummary(userId) {
    const user = await repositories.users.findById(userId);
    const messages = await repositories.messages.listBeforeSequence({
      userId,
      sequence: null,
      limit: 1,
    });
    if (!user || messages.length === 0) throw new ApiError('not_found', 'id: No such thread');
    const profileRecord = await repositories.syncRecords.findProfile(userId);
    const completedDates = await repositories.syncRecords.listCompletedDates(userId);
    // The member's time zone is unknown. The westernmost zone's date never ends a streak early.
    const currentDate = new Date(clock.getNowMs() + MIN_UTC_OFFSET_MS).toISOString().slice(0, 10);
    return {
      ...presentPublicUser(user, config),
      profile: profileRecord?.data ?? null,
      streak: calculateStreak({ completedDates, currentDate }),
    };
  }

  return { listThreads, getMemberSummary };
}
