import { MS_PER_MINUTE } from '@quickfire/domain';

const CLEANUP_INTERVAL_MS = 10 * MS_PER_MINUTE;

/** Deletes expired rows at startup and then periodically. Readers check expiry themselves. */
export async function scheduleCleanup(app, { repositories, clock }) {
  const { signInCodes, quotaUsages, memberTokens, trainerTokens } = repositories;
  let timer;

  async function deleteExpiredRows() {
    try {
      for (const repository of [signInCodes, quotaUsages, memberTokens, trainerTokens]) {
        await repository.deleteExpired(new Date(clock.getNowMs()));
      }
    } catch (error) {
      app.log.error({ err: error }, 'deleting expired rows failed');
    }
  }

  app.addHook('onReady', async () => {
    await deleteExpiredRows();
    timer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS).unref();
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
