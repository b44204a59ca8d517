import { darkColors, lightColors, toneColors } from '../../src/theme/colors';

// WCAG 2, level AA, for text of normal size.
const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS = [
  'foreground',
  'mutedForeground',
  'primaryText',
  'errorText',
  'warningText',
];
const OPAQUE_SURFACES = [
  'background',
  'card',
  'floatingCard',
  'control',
  'selectedControl',
];
const TINTED_SURFACES = ['background', 'card'];

/** Each entry is a text color and the fills behind it, from back to front. */
const COLOR_PAIRS = [
  ['onPrimary', ['primary']],
  ...TEXT_COLORS.flatMap(text =>
    OPAQUE_SURFACES.map(surface => [text, [surface]]),
  ),
  ...Object.values(toneColors).flatMap(({ text, tint }) =>
    TINTED_SURFACES.flatMap(surface => [
      [text, [surface, tint]],
      ['foreground', [surface, tint]],
    ]),
  ),
];

/** Returns [red, green, blue, alpha] for "#RRGGBB" or "rgba(r, g, b, a)". */
function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(digits => parseInt(digits, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

function blendColors(back, [red, green, blue, alpha]) {
  return [red, green, blue].map(
    (channel, index) => channel * alpha + back[index] * (1 - alpha),
  );
}

function computeLuminance(channels) {
  const [red, green, blue] = channels.map(channel => {
    const ratio = channel / 255;
    return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(textColor, fillColors) {
  const luminances = [
    parseColor(textColor),
    fillColors.map(parseColor).reduce(blendColors),
  ].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes the published ratio of #767676 on white', () => {
  expect(computeContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s keeps 4.5:1 on %j', (text, fills) => {
    const fillColors = fills.map(fill => colors[fill]);

    expect(
      computeContrastRatio(colors[text], fillColors),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
