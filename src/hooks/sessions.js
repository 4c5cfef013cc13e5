import { listWeekDates } from '@quickfire/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from 'context/AccountContext';

const HISTORY_PAGE_SIZE = 50;

export function useSessionQuery(sessionId) {
  const { storage } = useAccount();
  return useQuery({
    queryKey: ['records', 'session', sessionId],
    gcTime: 0,
    async queryFn() {
      const session = await storage.sessions.getSession(sessionId);
      const [firstSession] = await storage.progress.listFirstCompletedSessionsOn([
        session.localDate,
      ]);
      return { ...session, isFirstOfDate: firstSession?.id === sessionId };
    },
  });
}

export function useSessionHistoryQuery() {
  const { storage } = useAccount();
  return useInfiniteQuery({
    queryKey: ['records', 'history'],
    gcTime: 0,
    queryFn: ({ pageParam: offset }) =>
      storage.sessions.listLatestSessions({ limit: HISTORY_PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) =>
      page.length === HISTORY_PAGE_SIZE ? offset + page.length : null,
    select: ({ pages }) => pages.flat(),
  });
}

function sumSessions(sessions) {
  const sumField = (field) => sessions.reduce((sum, session) => sum + session[field], 0);
  return {
    durationSec: sumField('durationSec'),
    kcal: sumField('kcal'),
    completedCount: sessions.filter(({ status }) => status === 'completed').length,
  };
}

/** The totals of the week that contains `localDate`, with those of each of its `days`. */
export function useWeekTotalsQuery(localDate) {
  const { storage } = useAccount();
  const dates = listWeekDates(localDate);
  return useQuery({
    queryKey: ['records', 'week', dates[0]],
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn() {
      const sessions = await storage.sessions.listSessionsBetween(dates[0], dates.at(-1));
      const days = dates.map((date) => ({
        localDate: date,
        ...sumSessions(sessions.filter((session) => session.localDate === date)),
      }));
      return { ...sumSessions(sessions), days };
    },
  });
}

export function useSaveEffort(sessionId) {
  const { storage, publishRecordChange } = useAccount();
  return async function saveEffort(effort) {
    await storage.sessions.saveEffort(sessionId, effort);
    await publishRecordChange();
  };
}
