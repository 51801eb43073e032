import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import { FONTS } from '../../util/theme/tokens';

const INSIDE_INSET = 14;
const OUTSIDE_GAP = 10;
const GRIP_WIDTH = 26;

/** The text on the duration bar. It moves beside the bar when the bar is too short to hold it. */
export default function DurationLabel({ text, handleX, minBarWidth }) {
  const { onPrimary, onBackground } = useTheme().colors;
  const textWidth = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => {
    const barWidth = minBarWidth + handleX.get();
    const isInside = INSIDE_INSET + textWidth.get() + GRIP_WIDTH <= barWidth;
    return {
      color: isInside ? onPrimary : onBackground,
      transform: [{ translateX: isInside ? INSIDE_INSET : barWidth + OUTSIDE_GAP }],
    };
  });
  return (
    <Animated.Text
      testID="duration-value"
      onLayout={({ nativeEvent }) => textWidth.set(nativeEvent.layout.width)}
      style={[styles.label, animatedStyle]}
    >
      {text}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start', fontFamily: FONTS.bold, fontSize: 16 },
});
