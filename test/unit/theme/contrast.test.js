import { THEMES } from '../../../util/theme/themes';

const MIN_CONTRAST_RATIO = 4.5;

/** The text colour roles that the app draws on each background role. */
const TEXT_ROLES_BY_BACKGROUND = {
  background: ['onBackground', 'onBackgroundMuted', 'primary', 'error'],
  surface: ['onBackground', 'onBackgroundMuted', 'primary', 'error'],
  surfaceVariant: ['onBackground', 'onBackgroundMuted', 'primary', 'error'],
  primaryContainer: ['onPrimaryContainer', 'onBackground', 'onBackgroundMuted', 'primary'],
  primary: ['onPrimary'],
  error: ['onError'],
  onBackground: ['background'],
};

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula gives 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('$label', ({ colors }) => {
  const pairs = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([background, textRoles]) =>
    textRoles.map((text) => [text, background]),
  );

  test.each(pairs)('%s is legible on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
