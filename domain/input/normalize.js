// Zero-width and text-direction marks, which arrive with pasted text.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// Arabic-Indic and Persian digits. The low four bits of each code point are its value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Trims `text` and maps the full-width forms and digits of other keyboards to ASCII. */
export function normalizeTypedText(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
