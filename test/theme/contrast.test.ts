import {CATEGORY_STYLES} from '../../src/theme/categories';
import {
  darkPalette,
  lightPalette,
  TONE_COLORS,
  type ColorName,
} from '../../src/theme/colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = {foreground: ColorName; background: ColorName};

function createPairs(
  foregrounds: ColorName[],
  backgrounds: ColorName[],
): ColorPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({foreground, background})),
  );
}

const textPairs: ColorPair[] = [
  ...createPairs(
    ['text', 'textSecondary', 'link', 'danger', 'success', 'warning'],
    ['background', 'card', 'primaryTint'],
  ),
  ...createPairs(['onPrimary'], ['primary', 'successFill', 'dangerFill']),
  ...createPairs(['onInverseSurface'], ['inverseSurface']),
  ...Object.values(TONE_COLORS),
];

const graphicPairs: ColorPair[] = [
  ...Object.values(CATEGORY_STYLES),
  ...createPairs(['inputBorder', 'primary'], ['card']),
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_mode, palette) => {
  test.each(textPairs)(
    'gives $foreground text on $background 4.5:1 contrast',
    ({foreground, background}) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(graphicPairs)(
    'gives $foreground graphics on $background 3:1 contrast',
    ({foreground, background}) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
