import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Touchable from './Touchable';

/**
 * @param {string} props.label The accessible name.
 * @param {string} [props.color] The icon's colour role.
 * @param {string} [props.backgroundColor] A colour role; none by default.
 */
export default function IconButton({
  label,
  icon: Icon,
  size = 22,
  color = 'onBackground',
  backgroundColor,
  isDisabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={[
        styles.button,
        { backgroundColor: colors[backgroundColor] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.35 },
});
