import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Touchable from '../ui/Touchable';

/**
 * A 36 pt pill inside a full-size touch target.
 *
 * @param {string} [props.backgroundColor] A colour role; none by default.
 */
export default function PillButton({ label, backgroundColor, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[backgroundColor] }, style]}>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
});
