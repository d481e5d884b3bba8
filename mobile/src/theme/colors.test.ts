import { darkColors, lightColors, toneColors } from './colors';

const SURFACES = ['background', 'card', 'fill', 'subtleFill'] as const;
const HEADER_SURFACES = ['headerStart', 'headerEnd'] as const;

function parseColor(color: string) {
  const channels = color.startsWith('#')
    ? (color.match(/\w\w/g) ?? []).map((hex) => parseInt(hex, 16))
    : (color.match(/[\d.]+/g) ?? []).map(Number);
  return { rgb: channels.slice(0, 3), alpha: channels[3] ?? 1 };
}

/** WCAG's relative luminance of `color`, drawn over `baseColor`. */
function calculateLuminance(color: string, baseColor = color) {
  const { rgb, alpha } = parseColor(color);
  const [red = 0, green = 0, blue = 0] = rgb
    .map(
      (channel, index) =>
        (channel * alpha + (parseColor(baseColor).rgb[index] ?? 0) * (1 - alpha)) / 255,
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string, baseColor?: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates the contrast of WCAG', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  const textPairs = [
    ...SURFACES.flatMap((surface) =>
      (['text', 'mutedText', 'accent', 'success', 'warning'] as const).map(
        (text) => [text, surface] as const,
      ),
    ),
    ...Object.values(toneColors).flatMap(({ foreground, background }) =>
      ([foreground, 'mutedText', 'accent'] as const).map((text) => [text, background] as const),
    ),
    ...HEADER_SURFACES.map((surface) => ['onHeader', surface] as const),
    ['onHeader', 'headerShade'],
    ['onPrimary', 'primary'],
    ['background', 'text'],
    ['onHeaderInverse', 'onHeader'],
    ['headerAccent', 'onHeader'],
  ] as const;

  it('gives each text color a contrast of 4.5 on its surfaces', () => {
    expect(
      textPairs.filter(([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5),
    ).toEqual([]);
  });

  it.each(HEADER_SURFACES)('gives the icon of a button over %s a contrast of 3', (surface) => {
    expect(calculateContrast(colors.onHeader, colors.headerFill, colors[surface])).toBeGreaterThan(
      3,
    );
  });

  it.each(['background', 'card', 'subtleFill'] as const)(
    'gives a selected control on %s a contrast of 3',
    (surface) => {
      expect(calculateContrast(colors.primary, colors[surface])).toBeGreaterThan(3);
    },
  );
});
