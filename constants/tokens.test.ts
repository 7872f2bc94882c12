import { darkColors, lightColors } from './tokens';

/** Relative luminance by WCAG 2. A translucent color is measured over white, its worst case here. */
function getLuminance(color) {
  const [red, green, blue, alpha = 1] = color.startsWith('#')
    ? color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);
  const toLinear = (channel) => {
    const value = (channel * alpha + 255 * (1 - alpha)) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'track', 'tint'];
const GREEN_BACKGROUNDS = ['gradientStart', 'gradientEnd', 'onPrimarySurface'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PAGE_BACKGROUNDS, 'errorSurface'],
  textSecondary: [...PAGE_BACKGROUNDS, 'errorSurface'],
  primaryText: [...PAGE_BACKGROUNDS, 'trackThumb'],
  error: ['surface', 'errorSurface'],
  warning: ['background', 'surface', 'tint', 'warningSurface'],
  onPrimary: GREEN_BACKGROUNDS,
  onPrimaryMuted: GREEN_BACKGROUNDS,
  onPrimaryAccent: GREEN_BACKGROUNDS,
  onAccent: ['accent'],
  onCamera: ['camera', 'cameraControl', 'photoScrim'],
  accent: ['camera'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(colors.series)('has a contrast of 3 for the series color %s', (color) => {
    expect(getContrastRatio(color, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
