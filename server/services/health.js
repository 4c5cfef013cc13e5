import { ApiError } from '../errors.js';

export function createHealthService({ repositories }) {
  async function checkStorage() {
    try {
      await repositories.checkConnection();
    } catch (cause) {
      throw new ApiError('storage_unavailable', 'The database is unreachable', { cause });
    }
  }

  return { checkStorage };
}
