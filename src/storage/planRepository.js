import { createRecordTable } from './recordTable';

export function createPlanRepository({ database, clock }) {
  const table = createRecordTable({ database, clock }, 'plans');

  async function closeActivePlans(connection, status) {
    const rows = await connection.getAllAsync(
      "SELECT id FROM plans WHERE data ->> 'status' = 'active'",
    );
    for (const { id } of rows) await table.writeRecord(connection, { id, status });
  }

  return {
    listPlans: () => table.listRecords(),
    finishActivePlans: () =>
      database.runTransaction((connection) => closeActivePlans(connection, 'finished')),
    replaceActivePlans: (plan) =>
      database.runTransaction(async (connection) => {
        await closeActivePlans(connection, 'replaced');
        await table.writeRecord(connection, plan);
      }),
  };
}
