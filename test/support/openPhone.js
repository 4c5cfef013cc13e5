import { createApi } from 'api';
import { openStorage } from 'storage';
import { createTestServices } from '../doubles/createTestServices';

/** Returns the arguments of the sync functions for a new phone of `member`, with no UI. */
export async function openPhone(member) {
  const services = createTestServices();
  return {
    services,
    api: createApi({ ...services, token: member.credentials.token }),
    storage: await openStorage(services, member.id),
    onChangesApplied: jest.fn(),
    onMessagesChanged: jest.fn(),
  };
}
