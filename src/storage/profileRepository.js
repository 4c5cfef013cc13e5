import { createRecordTable } from './recordTable';

export function createProfileRepository({ database, clock, userId }) {
  const table = createRecordTable({ database, clock }, 'profiles');
  return {
    findProfile: () => table.findRecord(userId),
    saveProfile: (fields) => table.saveRecord({ ...fields, id: userId }),
  };
}
