import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import {
  DIAL_SIZE,
  getNearestValue,
  getUnitValue,
  INNER_DISC_SIZE,
} from '../../util/draft/dialGeometry';
import { RADIUS, SPRING } from '../../util/theme/tokens';
import { formatMinutesOfDay } from '../../util/time/format';
import DialHand from './DialHand';
import DialLabels from './DialLabels';
import getAdjustableProps from './getAdjustableProps';

/** A finger that travels further is scrolling the page. */
const MAX_TAP_DISTANCE = 12;
const MAX_TAP_DURATION_MS = 5000;

/**
 * A clock face on which a tap selects the nearest hour or minute.
 *
 * @param {'hour' | 'minute'} props.unit
 */
export default function ClockDial({ unit, startMinutes, onSelect, onStep }) {
  const { colors } = useTheme();
  const display = useDisplay();

  const tap = Gesture.Tap()
    .withTestId('dial-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      Keyboard.dismiss();
      const value = getNearestValue(unit, x - DIAL_SIZE / 2, y - DIAL_SIZE / 2);
      if (value !== null) {
        onSelect(value);
      }
    });

  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(unit === 'hour' ? 1 : 0, SPRING) }],
  }));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        {...getAdjustableProps(`Start ${unit}`, formatMinutesOfDay(startMinutes, display), onStep)}
        style={[styles.dial, { backgroundColor: colors.surface }]}
      >
        <Animated.View
          style={[styles.disc, { backgroundColor: colors.surfaceVariant }, discStyle]}
        />
        <DialHand unit={unit} value={getUnitValue(startMinutes, unit)}>
          <DialLabels key={unit} unit={unit} />
        </DialHand>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    cursor: 'pointer',
  },
  disc: {
    position: 'absolute',
    width: INNER_DISC_SIZE,
    height: INNER_DISC_SIZE,
    borderRadius: RADIUS.pill,
  },
});
