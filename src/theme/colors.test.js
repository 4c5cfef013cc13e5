import {
  AVATAR_COLORS,
  DARK_COLORS,
  DARK_GRADIENTS,
  LIGHT_COLORS,
  LIGHT_GRADIENTS,
  MEDAL_COLORS,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['screenBackground', 'surface', 'surfaceMuted', 'surfaceRaised'];
const CONTAINERS = [
  'primaryContainer',
  'secondaryContainer',
  'positiveContainer',
  'negativeContainer',
];
const BACKGROUND_TOKENS_BY_TEXT_TOKEN = {
  onSurface: [...SURFACES, ...CONTAINERS],
  onSurfaceMuted: [...SURFACES, ...CONTAINERS],
  primaryForeground: [...SURFACES, 'primaryContainer'],
  secondaryForeground: [...SURFACES, 'secondaryContainer'],
  positiveForeground: [...SURFACES, 'positiveContainer'],
  negativeForeground: [...SURFACES, 'negativeContainer'],
  onFill: ['primaryFill', 'secondaryFill', 'positiveFill', 'negativeFill', 'brand'],
  onPremium: ['premiumFill'],
};

/** The relative luminance of WCAG 2, for '#RRGGBB'. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastBackgrounds(textColor, backgrounds) {
  return backgrounds.filter(
    (background) => calculateContrast(textColor, background) < MIN_TEXT_CONTRAST,
  );
}

test('the contrast limit on white lies between #767676 and #777777', () => {
  expect(listLowContrastBackgrounds('#FFFFFF', ['#767676', '#777777'])).toEqual(['#777777']);
});

describe.each([
  ['light', LIGHT_COLORS, LIGHT_GRADIENTS],
  ['dark', DARK_COLORS, DARK_GRADIENTS],
])('in the %s theme, text has a contrast of 4.5', (_colorScheme, colors, gradients) => {
  test.each(Object.entries(BACKGROUND_TOKENS_BY_TEXT_TOKEN))(
    '%s on its backgrounds',
    (textToken, backgroundTokens) => {
      const backgrounds = backgroundTokens.map((token) => colors[token]);
      expect(listLowContrastBackgrounds(colors[textToken], backgrounds)).toEqual([]);
    },
  );

  test('onFill on every gradient and avatar', () => {
    const backgrounds = [...Object.values(gradients).flat(), ...AVATAR_COLORS];
    expect(listLowContrastBackgrounds(colors.onFill, backgrounds)).toEqual([]);
  });

  test('onFillMuted on the gradients of heroes and cards', () => {
    const backgrounds = [...gradients.primary, ...gradients.premium, ...gradients.paused];
    expect(listLowContrastBackgrounds(colors.onFillMuted, backgrounds)).toEqual([]);
  });

  test('onPremium on every medal', () => {
    expect(listLowContrastBackgrounds(colors.onPremium, MEDAL_COLORS)).toEqual([]);
  });
});
