import {normalizeNumericText} from '../../utils';

export const CODE_LENGTH = 6;

const PASTED_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/**
 * Returns the digits that the code field holds once its text has changed from
 * `previousCode` to `text`. A pasted or autofilled code replaces earlier digits.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const normalizedText = normalizeNumericText(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const match = PASTED_CODE_PATTERN.exec(insertedText);
  return match
    ? match[1] + match[2]
    : normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
