import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import {
  getNearestEquivalentAngle,
  getPolarPosition,
  INNER_RADIUS,
  OUTER_RADIUS,
} from '../../util/draft/dialGeometry';
import { RADIUS, SPRING } from '../../util/theme/tokens';
import DialNumeral from './DialNumeral';

const KNOB_SIZE = 42;
const INNER_KNOB_SCALE = 0.86;

/** The hand that points at `value`. `children` are drawn above its line and below its knob. */
export default function DialHand({ unit, value, children }) {
  const { colors } = useTheme();
  const { angleDegrees, radius } = getPolarPosition(unit, value);
  const targetDegrees = useRef(angleDegrees);
  const rotationDegrees = useSharedValue(angleDegrees);
  const length = useSharedValue(radius);

  useEffect(() => {
    targetDegrees.current = getNearestEquivalentAngle(targetDegrees.current, angleDegrees);
    rotationDegrees.set(withSpring(targetDegrees.current, SPRING));
    length.set(withSpring(radius, SPRING));
  }, [angleDegrees, radius, rotationDegrees, length]);

  const lineStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${rotationDegrees.get()}deg` },
      { translateY: -length.get() / 2 },
      { scaleY: length.get() / OUTER_RADIUS },
    ],
  }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${rotationDegrees.get()}deg` },
      { translateY: -length.get() },
      { rotate: `${-rotationDegrees.get()}deg` },
      { scale: interpolate(length.get(), [INNER_RADIUS, OUTER_RADIUS], [INNER_KNOB_SCALE, 1]) },
    ],
  }));

  const fill = { backgroundColor: colors.primary };
  return (
    <>
      <Animated.View style={[styles.line, fill, lineStyle]} />
      <View style={[styles.pivot, fill]} />
      {children}
      <Animated.View aria-hidden style={[styles.knob, fill, knobStyle]}>
        <DialNumeral unit={unit} value={value} weight="bold" color="onPrimary" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: 2, height: OUTER_RADIUS },
  pivot: { position: 'absolute', width: 8, height: 8, borderRadius: RADIUS.pill },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
