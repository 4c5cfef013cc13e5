import {
  parseEmail,
  parseMessageBody,
  parseSignInCode,
  parseUsername,
  parseWorkoutName,
} from '@quickfire/domain';
import { z } from 'zod';

/** Wraps a domain parser, which returns `{ [resultKey]: value }` or `{ error }`. */
function createParserSchema(parseText, resultKey) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (!result.error) return result[resultKey];
    context.issues.push({ code: 'custom', message: result.error, input: text });
    return z.NEVER;
  });
}

export const emailSchema = createParserSchema(parseEmail, 'email');
export const signInCodeSchema = createParserSchema(parseSignInCode, 'code');
export const usernameSchema = createParserSchema(parseUsername, 'username');
export const workoutNameSchema = createParserSchema(parseWorkoutName, 'name');
export const messageBodySchema = createParserSchema(parseMessageBody, 'body');

// PostgreSQL returns a UUID in lower case, so any other spelling would come back as a new id.
export const uuidSchema = z.guid('Expected a UUID').lowercase('Expected a UUID in lower case');
export const idParamsSchema = z.object({ id: uuidSchema });
export const sha256Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 in lowercase hex');

/** Returns the first issue of a ZodError as "path: message". */
export function formatValidationError({ issues: [{ path, message }] }) {
  return `${path.join('.') || 'body'}: ${message}`;
}
