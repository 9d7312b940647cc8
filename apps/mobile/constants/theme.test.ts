import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['success', 'warning', 'danger', 'info'];
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'accent', ...TONES];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ...TONES.flatMap((tone) => [tone, 'textSecondary'].map((textColor) => [textColor, `${tone}Fill`])),
  ['placeholder', 'surface'],
  ['placeholder', 'background'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('gives text a contrast of at least 4.5:1 in the %s theme', (_name, { colors }) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
