export async function registerHealthRoute(app) {
  app.get('/health', async () => {
    await app.services.health.checkStorage();
    return { status: 'ok' };
  });
}
