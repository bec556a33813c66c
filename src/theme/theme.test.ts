import { THEMES } from './theme';

function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'] as const)('keeps a text contrast of 4.5 in %s mode', (colorScheme) => {
  const { colors, status, tones } = THEMES[colorScheme];
  const pairs = [
    ...[
      colors.text,
      colors.textSecondary,
      colors.placeholder,
      colors.danger,
      colors.warning,
    ].flatMap((text) =>
      [colors.background, colors.surface, colors.input].map((background) => [text, background]),
    ),
    ...[colors.onHeader, colors.onHeaderSecondary, colors.highlight].map((text) => [
      text,
      colors.header,
    ]),
    ...[...Object.values(status), ...Object.values(tones)].map(({ text, tint }) => [text, tint]),
    ...Object.values(status).map(({ button }) => [colors.onStatus, button]),
    [colors.onPrimary, colors.primary],
    [colors.onDanger, colors.danger],
  ];

  expect(pairs.filter((pair) => calculateContrast(pair) < 4.5)).toEqual([]);
});
