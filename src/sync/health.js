/** A session whose write fails stays pending, and does not block the others. */
export async function writePendingHealthSessions({ storage, health }) {
  const sessions = await storage.sessions.listHealthPendingSessions();
  if (sessions.length === 0) return;
  const { healthSync } = await storage.profiles.findProfile();
  if (!healthSync || (await health.getPermission()) !== 'granted') return;

  await Promise.allSettled(
    sessions.map(async (session) => {
      await health.writeWorkout(session);
      await storage.sessions.markHealthSynced(session.id);
    }),
  );
}
