import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import Mascot from '../ui/Mascot';

const HOP_HEIGHT = 14;
const HOP_TILT_DEGREES = -7;
const TAKEOFF = { duration: 150, easing: Easing.out(Easing.quad) };
const LANDING = { damping: 11, stiffness: 320, mass: 0.8 };
const SQUASH_SCALE = 0.3;
const EYES_OPEN_MS = 2400;
const EYES_CLOSED_MS = 130;

/** The mascot hops whenever `hopKey` changes, and blinks. With Reduce Motion it stands still. */
export default function AnimatedMascot({ size, hopKey }) {
  const isMotionReduced = useReducedMotion();
  const [hasClosedEyes, setAreEyesClosed] = useState(false);
  // 1 is the top of the hop. The landing spring overshoots below 0, which squashes the body.
  const elevation = useSharedValue(0);

  useEffect(() => {
    elevation.set(withSequence(withTiming(1, TAKEOFF), withSpring(0, LANDING)));
  }, [elevation, hopKey]);

  useEffect(() => {
    if (!isMotionReduced) {
      const delayMs = hasClosedEyes ? EYES_CLOSED_MS : EYES_OPEN_MS;
      const timeoutId = setTimeout(() => setAreEyesClosed(!hasClosedEyes), delayMs);
      return () => clearTimeout(timeoutId);
    }
  }, [hasClosedEyes, isMotionReduced]);

  const hopStyle = useAnimatedStyle(() => {
    const lift = Math.max(elevation.get(), 0);
    const squash = Math.min(elevation.get(), 0) * SQUASH_SCALE;
    return {
      transform: [
        { translateY: -lift * HOP_HEIGHT },
        { rotate: `${lift * HOP_TILT_DEGREES}deg` },
        { scaleX: 1 - squash },
        { scaleY: 1 + squash },
      ],
    };
  });

  return (
    <Animated.View testID="animated-mascot" style={[styles.mascot, hopStyle]}>
      <Mascot size={size} hasClosedEyes={hasClosedEyes} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mascot: { alignSelf: 'center', transformOrigin: 'bottom' },
});
