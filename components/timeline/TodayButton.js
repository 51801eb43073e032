import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useDisplay } from '../../context/DisplayProvider';
import { jumpToDate, useTimelineStore } from '../../store/timelineStore';
import { useToastHeight } from '../../store/toastStore';
import { SPRING } from '../../util/theme/tokens';
import Button from '../ui/Button';

const FADE_DURATION_MS = 150;
const TOAST_GAP = 6;

/** Floats over the list whenever Today is out of view, with an arrow that points to it. */
export default function TodayButton() {
  const { todayKey } = useDisplay();
  const isTodayAbove = useTimelineStore((state) => state.firstVisibleDateKey > todayKey);
  const isTodayBelow = useTimelineStore(
    (state) => (state.lastVisibleDateKey ?? todayKey) < todayKey,
  );
  const toastHeight = useToastHeight();
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(toastHeight > 0 ? -toastHeight - TOAST_GAP : 0, SPRING) }],
  }));

  if (!isTodayAbove && !isTodayBelow) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={styles.container}
    >
      <Animated.View style={liftStyle}>
        <Button
          label="Today"
          icon={isTodayAbove ? ArrowUp : ArrowDown}
          isCompact
          onPress={() => jumpToDate(todayKey, todayKey)}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The full height keeps the lifted button inside its parent, where Android delivers touches.
  container: {
    position: 'absolute',
    top: 0,
    bottom: 16,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
