import { z } from 'zod';
import { sha256Schema, usernameSchema } from '../schemas/fields.js';

const accountUpdateSchema = z.object({
  username: usernameSchema.optional(),
  phoneHash: sha256Schema.nullish(),
});
const purchaseSchema = z.object({ purchaseToken: z.string().min(1) });

export async function registerAccountRoutes(app) {
  const { accounts, entitlements } = app.services;

  app.get('/me', async ({ user }) => ({
    ...accounts.presentAccount(user),
    entitlement: await entitlements.getEntitlement(user.id),
  }));

  app.patch('/me', async ({ user, body }) =>
    accounts.updateAccount(user.id, accountUpdateSchema.parse(body)),
  );

  app.delete('/me', async ({ user }, reply) => {
    await accounts.deleteAccount(user);
    return reply.code(204).send();
  });

  app.put('/me/entitlement', async ({ user, body }) => {
    const { purchaseToken } = purchaseSchema.parse(body);
    return { entitlement: await entitlements.recordPurchase(user.id, purchaseToken) };
  });
}
