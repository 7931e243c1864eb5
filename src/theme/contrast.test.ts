import { colors, tones } from './colors';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['page', 'surface', 'inset', 'control', 'accentTint'])(
  'on the %s colour',
  background => {
    it.each(['text', 'secondaryText', 'primary'])(
      '%s reaches 4.5:1',
      foreground => {
        expect(
          getContrastRatio(colors[foreground], colors[background]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    it('an accent icon reaches 3:1', () => {
      expect(
        getContrastRatio(colors.accent, colors[background]),
      ).toBeGreaterThanOrEqual(3);
    });
  },
);

it.each(['primary', 'gradientStart', 'gradientEnd', 'text'])(
  'inverseText reaches 4.5:1 on %s',
  background => {
    expect(
      getContrastRatio(colors.inverseText, colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

describe.each(Object.entries(tones))('text in the %s tone', (_name, tone) => {
  it.each([
    ['its tint', tone.tint],
    ['the page', colors.page],
    ['a card', colors.surface],
  ])('reaches 4.5:1 on %s', (_backgroundName, background) => {
    expect(getContrastRatio(tone.text, background)).toBeGreaterThanOrEqual(4.5);
  });
});

it('an unselected radio button reaches 3:1 on a card', () => {
  expect(
    getContrastRatio(colors.controlBorder, colors.surface),
  ).toBeGreaterThanOrEqual(3);
});
