import { useTimeline } from '../../context/TimelineContext';
import Touchable from '../ui/Touchable';

/** Keeps rows from flashing when a touch turns into a scroll. */
export const PRESS_DELAY_MS = 90;
export const LONG_PRESS_DELAY_MS = 360;

/** The area of a day, where a long press starts a new event. Screen readers use DayHeading. */
export default function DaySurface({ dateKey, ...props }) {
  const { startNewEvent } = useTimeline();
  return (
    <Touchable
      testID={`day-${dateKey}`}
      role={undefined}
      accessible={false}
      tabIndex={-1}
      pressedOpacity={0.8}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => startNewEvent(dateKey)}
      {...props}
    />
  );
}
