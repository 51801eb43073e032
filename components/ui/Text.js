import { Text as NativeText, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { FONTS } from '../../util/theme/tokens';

/** Display sizes are large already, and at full scale one word would not fit a narrow phone. */
const MAX_FONT_SCALES = { display: 1.4, hero: 1.6, title: 2 };

/**
 * @param {keyof typeof styles} [props.variant]
 * @param {string} [props.color] A colour role of the theme.
 * @param {keyof typeof FONTS} [props.weight] Overrides the variant's weight.
 * @param {boolean} [props.isTabular] Gives all digits the same width.
 */
export default function Text({
  variant = 'body',
  color = 'onBackground',
  weight,
  isTabular,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 40, letterSpacing: -1.2 },
  hero: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 26, letterSpacing: -0.6 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 17 },
  large: { fontFamily: FONTS.semibold, fontSize: 18 },
  body: { fontFamily: FONTS.medium, fontSize: 16 },
  label: { fontFamily: FONTS.medium, fontSize: 14 },
  caption: { fontFamily: FONTS.medium, fontSize: 13 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tabular: { fontVariant: ['tabular-nums'] },
});
