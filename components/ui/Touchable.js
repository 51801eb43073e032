import { useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { withAlpha } from '../../util/theme/tokens';

const HAS_RIPPLE = Platform.OS === 'android';

/**
 * A Pressable with the platform's pressed state. The ripple is clipped to the border radius.
 *
 * @param {number} [props.pressedOpacity] Used where there is no ripple. Raise it for a large area.
 */
export default function Touchable({ style, pressedOpacity = 0.55, onLongPress, ...props }) {
  const { colors } = useTheme();
  const hasLongPressed = useRef(false);

  // In the dev entry's browser, the release of a long press would click whatever the press opened.
  const longPressProps = onLongPress && {
    onTouchStart() {
      hasLongPressed.current = false;
    },
    onLongPress(event) {
      hasLongPressed.current = true;
      onLongPress(event);
    },
    onTouchEnd(event) {
      if (hasLongPressed.current && event.cancelable) {
        event.preventDefault();
      }
    },
  };

  return (
    <Pressable
      role="button"
      android_ripple={{ color: withAlpha(colors.onBackground, 0.14), foreground: true }}
      {...longPressProps}
      {...props}
      style={({ pressed }) => [
        HAS_RIPPLE ? styles.clipped : pressed && { opacity: pressedOpacity },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
