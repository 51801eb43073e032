import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { removeToastHeight, setToastHeight } from '../../store/toastStore';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

export default function Toast({ message, isError, actionLabel, onAction }) {
  const { colors } = useTheme();
  const Icon = isError ? CircleAlert : Check;
  const toastId = useId();
  useEffect(() => () => removeToastHeight(toastId), [toastId]);

  return (
    <View
      onLayout={({ nativeEvent }) => setToastHeight(toastId, nativeEvent.layout.height)}
      style={styles.column}
    >
      <View testID="toast" style={[styles.toast, { backgroundColor: colors.onBackground }]}>
        <Icon size={18} color={colors.background} />
        <Text weight="semibold" color="background" style={styles.message}>
          {message}
        </Text>
        {actionLabel && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text weight="bold" color="background">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 20,
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -14,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
});
