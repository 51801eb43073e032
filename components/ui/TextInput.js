import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { FONTS, MIN_TOUCH_SIZE, withAlpha } from '../../util/theme/tokens';

/** @param {string} props.label The accessible name. */
export default function TextInput({ label, style, ...props }) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.onBackgroundMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={withAlpha(colors.primary, 0.5)}
      {...props}
      style={[styles.input, { color: colors.onBackground }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
