export const MAX_WORKOUT_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 1000;

// PostgreSQL stores neither U+0000 nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Counts Unicode code points, which the app, the server and PostgreSQL all count alike. */
export function countCharacters(text) {
  return [...text].length;
}

function findTextError({ text, maxLength, blankMessage, subject }) {
  if (text === '') return blankMessage;
  if (countCharacters(text) > maxLength)
    return `${subject} can have up to ${maxLength} characters.`;
  if (UNSTORABLE_CHARACTER_PATTERN.test(text)) return `${subject} can’t contain that character.`;
  return null;
}

/** Returns `{ name }` or `{ error }`. */
export function parseWorkoutName(text) {
  const name = text.trim();
  const error = findTextError({
    text: name,
    maxLength: MAX_WORKOUT_NAME_LENGTH,
    blankMessage: 'Give your workout a name.',
    subject: 'A name',
  });
  return error ? { error } : { name };
}

/** Returns `{ body }` or `{ error }`. */
export function parseMessageBody(text) {
  const body = text.replace(/\r\n/g, '\n').trim();
  const error = findTextError({
    text: body,
    maxLength: MAX_MESSAGE_LENGTH,
    blankMessage: 'Write a message first.',
    subject: 'A message',
  });
  return error ? { error } : { body };
}
