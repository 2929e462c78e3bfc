import { palettes } from '@/ui/theme';

const MIN_CONTRAST_RATIO = 4.5;
const STATE_COLORS = ['accent', 'success', 'warning', 'error', 'premium'] as const;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary', ...STATE_COLORS] as const;

/** WCAG 2.2, "relative luminance". */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(palettes))('the %s theme', (_name, colors) => {
  test.each(TEXT_COLORS)('%s has enough contrast on every surface', (colorName) => {
    const ratios = [colors.background, colors.surface, colors.surfacePressed].map((surface) =>
      getContrastRatio(colors[colorName], surface),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(STATE_COLORS)('onAccent has enough contrast on %s', (colorName) => {
    const ratio = getContrastRatio(colors.onAccent, colors[colorName]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('onWarningFill has enough contrast on warningFill', () => {
    const ratio = getContrastRatio(colors.onWarningFill, colors.warningFill);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
