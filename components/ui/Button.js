import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** Background and content colour roles. */
const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceVariant', content: 'onBackground' },
  destructive: { background: 'error', content: 'onError' },
  text: { content: 'onBackgroundMuted' },
  disabled: { background: 'surfaceVariant', content: 'onBackgroundMuted' },
};

/**
 * @param {string} props.label Shown, and the accessible name.
 * @param {'primary' | 'secondary' | 'destructive' | 'text'} [props.variant]
 * @param {boolean} [props.isCompact] A 44 pt pill instead of a 52 pt block.
 * @param {boolean} [props.isBusy] Shows a spinner over the label and ignores presses.
 */
export default function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {Icon && <Icon size={18} color={colors[content]} />}
      <Text
        variant="heading"
        color={content}
        style={[styles.label, isCompact && styles.compactLabel, isBusy && styles.hidden]}
      >
        {label}
      </Text>
      {isBusy && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  label: { flexShrink: 1, textAlign: 'center' },
  compactLabel: { fontSize: 16 },
  hidden: { opacity: 0 },
});
