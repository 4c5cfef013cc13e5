import { QueriesObserver, QueryClient } from '@tanstack/react-query';
import { createApi } from 'api';
import { openStorage } from 'storage';
import { syncAccount } from 'sync/account';
import { writePendingHealthSessions } from 'sync/health';
import { pushUnsentMessages } from 'sync/messages';
import { createScheduler } from 'sync/scheduler';
import { syncRecords } from 'sync/syncRecords';
import { createPlayer } from '../player/createPlayer';
import { recordSession } from '../player/recordSession';
import { createPreloadedQueries } from './preloadedQueries';

// The first element of a query key names its source: 'records' (synced tables), 'device' (other
// local values), 'messages', 'server', or 'system' (the clock, permissions and the store).
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
  gcTime: Infinity,
};

function createSchedulers({ services, api, storage, invalidateQueries }) {
  return {
    records: createScheduler(() =>
      syncRecords({ api, storage, onChangesApplied: () => invalidateQueries('records') }),
    ),
    messages: createScheduler(() =>
      pushUnsentMessages({ api, storage, onMessagesChanged: () => invalidateQueries('messages') }),
    ),
    account: createScheduler(async () => {
      await syncAccount({ api, storage, billing: services.billing });
      await invalidateQueries('device');
    }),
    health: createScheduler(async () => {
      await writePendingHealthSessions({ storage, health: services.health });
      await invalidateQueries('records', 'session');
    }),
  };
}

/** Binds one token to one database, with its query cache, sync and Player. Needs no network. */
export async function openAccount({ services, credentials, onUnauthorized }) {
  const { apiUrl, httpAdapter, clock } = services;
  const storage = await openStorage(services, credentials.user.id);
  const api = createApi({ apiUrl, httpAdapter, token: credentials.token, onUnauthorized });
  const queryClient = new QueryClient({
    defaultOptions: { queries: QUERY_DEFAULTS, mutations: { networkMode: 'always', gcTime: 0 } },
  });
  const queries = createPreloadedQueries({ storage, clock, credentials });
  const invalidateQueries = (...queryKey) => queryClient.invalidateQueries({ queryKey });
  const schedulers = createSchedulers({ services, api, storage, invalidateQueries });

  /** Call after each local write to a synced table. */
  async function publishRecordChange() {
    await invalidateQueries('records');
    schedulers.records.requestRun();
  }

  const player = createPlayer({
    services,
    deviceValues: storage.deviceValues,
    async onSessionEnded(session) {
      await recordSession({ storage, session, currentDate: clock.getLocalDate() });
      await publishRecordChange();
      schedulers.health.requestRun();
    },
  });

  async function refreshAccountData() {
    invalidateQueries('server');
    schedulers.messages.requestRun();
    schedulers.health.requestRun();
    // Records come first, so that a membership bought on another phone arrives after its plan.
    await schedulers.records.requestRun();
    await schedulers.account.requestRun();
  }

  await player.restore();
  await Promise.all(Object.values(queries).map((query) => queryClient.fetchQuery(query)));
  // Only observed queries refetch on invalidation, and no screen may mount with outdated data.
  const stopObserving = new QueriesObserver(queryClient, Object.values(queries)).subscribe(
    () => {},
  );

  async function close() {
    stopObserving();
    Object.values(schedulers).forEach((scheduler) => scheduler.stop());
    await player.dispose();
    await storage.close();
  }

  return {
    userId: credentials.user.id,
    api,
    storage,
    queryClient,
    queries,
    schedulers,
    player,
    invalidateQueries,
    publishRecordChange,
    refreshAccountData,
    close,
  };
}
