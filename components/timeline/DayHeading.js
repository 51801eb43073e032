import { View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTimeline } from '../../context/TimelineContext';
import { getDayAccessibilityLabel } from '../../util/timeline/dayText';

const ACCESSIBILITY_ACTIONS = [{ name: 'newEvent', label: 'New event' }];

/** Presents `children` to screen readers as one heading with the date and the event count. */
export default function DayHeading({ dateKey, entries, style, children }) {
  const display = useDisplay();
  const { startNewEvent } = useTimeline();
  return (
    <View
      accessible
      role="heading"
      aria-label={getDayAccessibilityLabel(dateKey, entries, display)}
      aria-busy={entries === undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => startNewEvent(dateKey)}
      style={style}
    >
      {children}
    </View>
  );
}
