import { darkColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of "#rrggbb". */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each([
    ['text', 'background'],
    ['text', 'card'],
    ['textSecondary', 'background'],
    ['textSecondary', 'card'],
    ['primary', 'background'],
    ['primary', 'card'],
    ['danger', 'card'],
    ['onPrimary', 'primary'],
    ['onHeader', 'header'],
    ['onHeaderSecondary', 'header'],
    ['onToastSecondary', 'toast'],
    ['gold', 'toast'],
  ])('has enough contrast for %s on %s', (textName, backgroundName) => {
    expect(calculateContrastRatio(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(Object.entries(colors.tones))(
    'has enough contrast in the %s tone',
    (_toneName, { text, tint }) => {
      expect(calculateContrastRatio(text, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
