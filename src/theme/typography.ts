import type {Language} from '../i18n';

export type FontWeight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

export const TEXT_VARIANTS = {
  balance: {fontSize: 34, weight: 'Bold'},
  figure: {fontSize: 24, weight: 'Bold'},
  header: {fontSize: 18, weight: 'Bold'},
  title: {fontSize: 18, weight: 'SemiBold'},
  section: {fontSize: 16, weight: 'SemiBold'},
  input: {fontSize: 16, weight: 'Regular'},
  rowTitle: {fontSize: 15, weight: 'SemiBold'},
  label: {fontSize: 14, weight: 'SemiBold'},
  body: {fontSize: 14, weight: 'Regular'},
  small: {fontSize: 13, weight: 'Regular'},
  caption: {fontSize: 12, weight: 'Regular'},
  badge: {fontSize: 12, weight: 'SemiBold'},
} as const satisfies Record<string, {fontSize: number; weight: FontWeight}>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

// Devanagari vowel signs extend above and below the line, and Android clips
// them at Latin line heights.
const TYPEFACES: Record<Language, {name: string; lineHeightRatio: number}> = {
  en: {name: 'Inter', lineHeightRatio: 1.35},
  hi: {name: 'NotoSansDevanagari', lineHeightRatio: 1.55},
};

/** For a count in a circle, in any language: the Devanagari font's digits sit above the centre. */
export const COUNT_FONT_FAMILY = `${TYPEFACES.en.name}-SemiBold`;

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export interface Typography {
  /** PostScript names. Use these instead of `fontWeight`, which Android ignores for asset fonts. */
  fonts: Record<FontWeight, string>;
  variants: Record<TextVariant, FontStyle>;
}

export function createTypography(language: Language): Typography {
  const {name, lineHeightRatio} = TYPEFACES[language];
  const fonts = {
    Regular: `${name}-Regular`,
    Medium: `${name}-Medium`,
    SemiBold: `${name}-SemiBold`,
    Bold: `${name}-Bold`,
  };
  const entries = Object.entries(TEXT_VARIANTS).map(
    ([variant, {fontSize, weight}]) => [
      variant,
      {
        fontFamily: fonts[weight],
        fontSize,
        lineHeight: Math.round(fontSize * lineHeightRatio),
      },
    ],
  );
  return {fonts, variants: Object.fromEntries(entries)};
}
