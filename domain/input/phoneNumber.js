import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeTypedText } from './normalize.js';

/** Returns E.164, or null if `text` is not a possible number. `regionCode` may be null. */
export function normalizePhoneNumber(text, regionCode) {
  const phoneNumber = parsePhoneNumberFromString(normalizeTypedText(text), regionCode ?? undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
