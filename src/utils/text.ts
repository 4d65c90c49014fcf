/** Code point of zero in Arabic, Urdu, the nine Indic blocks and full-width forms. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66,
  0x0ce6, 0x0d66, 0xff10,
];

/** Zero-width and text-direction characters, which text pasted from chats and contacts carries. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const MAX_BADGE_COUNT = 99;

/** Counts code points, as the server does. `String.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function convertToAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => code >= start && code <= start + 9,
  );
  return zero === undefined ? character : String(code - zero);
}

/** Converts digits of other scripts to ASCII, and removes invisible characters and outer spaces. */
export function normalizeNumericText(text: string): string {
  return Array.from(text.replace(INVISIBLE_CHARACTERS, ''), convertToAsciiDigit)
    .join('')
    .trim();
}

/** Returns the first letters of the first and last words: "Ramesh Kumar Yadav" gives "RY". */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  const initials =
    letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}

/** Joins the non-empty parts with a middle dot: "Materials · 9 Jan". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
