import { z } from 'zod';
import { systemClock } from '../adapters/systemClock.js';
import { readDatabaseUrl } from '../config.js';
import { createPool } from '../database.js';
import { createPostgresRepositories } from '../repositories/index.js';
import { emailSchema, formatValidationError } from '../schemas/fields.js';
import { createEntitlementService } from '../services/entitlements.js';

const USAGE = 'Usage: npm run grant-membership -w server -- <email> <days>';
const MAX_DAY_COUNT = 36_500;

const argumentsSchema = z.object({
  email: emailSchema,
  days: z
    .string()
    .regex(/^\d+$/, 'Expected a whole number')
    .transform(Number)
    .pipe(z.number().max(MAX_DAY_COUNT)),
});

async function runCommand([email, days]) {
  const { data, error } = argumentsSchema.safeParse({ email, days });
  if (error) throw new Error(`${formatValidationError(error)}\n${USAGE}`);
  const pool = createPool(readDatabaseUrl(process.env));
  try {
    const repositories = createPostgresRepositories(pool);
    const { grantMembership } = createEntitlementService({ repositories, clock: systemClock });
    const { active, expiresAt } = await grantMembership({ email: data.email, dayCount: data.days });
    console.log(
      `Membership of ${data.email}: ${active ? `active until ${expiresAt}` : 'inactive'}`,
    );
  } finally {
    await pool.end();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
