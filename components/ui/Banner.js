import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** An icon, a message and an optional action on a rounded bar. The colours are roles of the theme. */
export default function Banner({
  icon: Icon,
  message,
  actionLabel,
  onAction,
  textVariant,
  color,
  backgroundColor,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <View {...props} style={[styles.banner, { backgroundColor: colors[backgroundColor] }, style]}>
      <Icon size={18} color={colors[color]} />
      <Text variant={textVariant} weight="semibold" color={color} style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant={textVariant} weight="bold" color={color}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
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
