import { palettes } from '../../theme/palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const buildColorPairs = (texts, backgrounds) =>
  texts.flatMap((text) => backgrounds.map((background) => [text, background]));

function listTextPairs(palette) {
  const { heading, body, muted, accent, danger, notice, success, violet, gradients } = palette;
  const bandTexts = Object.values(palette.bands).map(({ text }) => text);
  return [
    ...buildColorPairs(
      [heading, body, muted, accent, danger, notice, success, violet, ...bandTexts],
      [palette.page, palette.card, palette.control, palette.tabBar],
    ),
    ...Object.values(palette.tones).map(({ text, tint }) => [text, tint]),
    ...buildColorPairs([palette.onAccent], [...gradients.primary.colors, danger]),
    ...buildColorPairs(
      [palette.onHero, palette.onHeroMuted, palette.onHeroAccent],
      gradients.hero.colors,
    ),
    ...buildColorPairs([palette.onHero], gradients.emergency.colors),
  ];
}

test.each(['light', 'dark'])('%s text has a contrast ratio of at least 4.5', (colorScheme) => {
  const pairs = listTextPairs(palettes[colorScheme]);

  expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
});
