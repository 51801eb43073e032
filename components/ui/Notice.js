import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A problem that lasts, shown above content that is still usable.
 *
 * @param {boolean} [props.isFlush] Drops the side margins, for a parent that has its own padding.
 */
export default function Notice({ message, actionLabel, onAction, isFlush }) {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      style={[styles.notice, isFlush && styles.flush, { backgroundColor: colors.surfaceVariant }]}
    >
      <CircleAlert size={18} color={colors.onBackground} />
      <Text variant="label" weight="semibold" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: 12,
    marginBottom: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  flush: { marginHorizontal: 0 },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -14,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
});
