import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTimeline } from '../../context/TimelineContext';
import { getEventTitle } from '../../util/calendar/eventText';
import { MIN_TOUCH_SIZE } from '../../util/theme/tokens';
import { formatEntryTime } from '../../util/timeline/dayText';
import ColorDot from '../ui/ColorDot';
import Text from '../ui/Text';

/** A row's dot, title and time. At large text sizes the time goes below the whole title. */
export default function EventLine({ entry, color, variant, isMuted }) {
  const display = useDisplay();
  const { isLargeText } = useTimeline();
  const textProps = isMuted
    ? { weight: 'medium', color: 'onBackgroundMuted' }
    : { weight: 'semibold' };
  return (
    <View style={[styles.line, variant !== 'row' && styles.blockLine]}>
      <ColorDot color={color} />
      <View style={[styles.text, !isLargeText && styles.sideBySide]}>
        <Text
          variant={variant === 'row' ? 'body' : 'large'}
          {...textProps}
          numberOfLines={isLargeText ? undefined : 2}
          style={!isLargeText && styles.title}
        >
          {getEventTitle(entry.event)}
        </Text>
        <Text {...textProps} isTabular>
          {formatEntryTime(entry, display)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 4,
  },
  blockLine: { gap: 12 },
  text: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  title: { flexShrink: 1 },
});
