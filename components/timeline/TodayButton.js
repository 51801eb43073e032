import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { useDisplay } from '../../context/DisplayProvider';
import { jumpToDate, useTimelineStore } from '../../store/timelineStore';
import { useToastHeight } from '../../store/toastStore';
import Button from '../ui/Button';

const ENTRANCE = FadeIn.duration(150).reduceMotion(ReduceMotion.Never);
const BOTTOM_MARGIN = 16;
const TOAST_GAP = 4;

/** Floats over the list, above any toast, whenever the list does not begin with Today. */
export default function TodayButton() {
  const { todayKey } = useDisplay();
  const isTodayAbove = useTimelineStore((state) => state.firstVisibleDateKey > todayKey);
  const isTodayBelow = useTimelineStore(
    (state) => (state.firstVisibleDateKey ?? todayKey) < todayKey,
  );
  const toastHeight = useToastHeight();
  if (!isTodayAbove && !isTodayBelow) {
    return null;
  }
  const bottom = BOTTOM_MARGIN + (toastHeight > 0 ? toastHeight + TOAST_GAP : 0);
  return (
    <Animated.View entering={ENTRANCE} style={[styles.container, { bottom }]}>
      <Button
        label="Today"
        icon={isTodayAbove ? ArrowUp : ArrowDown}
        isCompact
        onPress={() => jumpToDate(todayKey, todayKey)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignSelf: 'center' },
});
