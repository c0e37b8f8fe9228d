import { DARK, LIGHT } from './palette';

const channelsOf = (color) =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);

function luminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, on `ground` with an optional 8% tint over it. */
function contrast(color, ground, tint = ground) {
  const behind = channelsOf(ground).map(
    (value, index) => value * 0.92 + channelsOf(tint)[index] * 0.08,
  );
  const [a, b] = [luminance(channelsOf(color)), luminance(behind)];
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s palette', (_, palette) => {
  const { card, muted, hint } = palette;

  test('keeps plain text and field borders readable', () => {
    for (const ink of [palette.text, palette.secondary, hint]) {
      expect(contrast(ink, muted)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(palette.onBrand, palette.brand)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(palette.inputBorder, card)).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(palette.tones))(
    'keeps %s readable',
    (_name, { ink, mark, wash, accent }) => {
      expect(contrast(ink, wash)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(ink, card, accent)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(hint, card, accent)).toBeGreaterThanOrEqual(4.5);
      expect(contrast(mark, card, accent)).toBeGreaterThanOrEqual(3);
    },
  );
});
