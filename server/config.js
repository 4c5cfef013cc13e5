import { z } from 'zod';
import { emailSchema } from './schemas/fields.js';

const MIN_SECRET_KEY_LENGTH = 32;

function createListSchema(itemSchema) {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'Expected an e-mail address'),
  SECRET_KEY: z.string().min(MIN_SECRET_KEY_LENGTH),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'Expected a URL without a path'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  TRAINER_EMAILS: createListSchema(emailSchema),
  APPLE_BUNDLE_IDS: createListSchema(z.string()),
  GOOGLE_CLIENT_IDS: createListSchema(z.string()),
  CONTACT_EMAIL: emailSchema.optional(),
  SIGN_IN_LIMIT_PER_IP: z.coerce.number().int().positive().default(60),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** Throws an error that names each missing or invalid variable. An empty one counts as missing. */
function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(variables);
  if (!error) return data;
  const messages = error.issues.map(({ path: [name], message }) =>
    name in variables ? `${name} is invalid: ${message}` : `${name} is not set`,
  );
  throw new Error(messages.join('\n'));
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    secretKey: variables.SECRET_KEY,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    trainerEmails: variables.TRAINER_EMAILS,
    audiencesByProvider: { apple: variables.APPLE_BUNDLE_IDS, google: variables.GOOGLE_CLIENT_IDS },
    contactEmail: variables.CONTACT_EMAIL,
    signInLimitPerIp: variables.SIGN_IN_LIMIT_PER_IP,
    logLevel: variables.LOG_LEVEL,
  };
}
