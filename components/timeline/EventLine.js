import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useDisplay } from '../../context/DisplayProvider';
import { useTimeline } from '../../context/TimelineContext';
import { getEventTitle } from '../../util/calendar/eventText';
import { MIN_TOUCH_SIZE } from '../../util/theme/tokens';
import { formatEntryTime } from '../../util/timeline/dayText';
import ColorDot from '../ui/ColorDot';
import Text from '../ui/Text';

/** A row's dot, title and time. At large text sizes the time goes below the whole title. */
export default function EventLine({ entry, color, variant, isMuted, isExpanded, animatedStyle }) {
  const display = useDisplay();
  const { isLargeText } = useTimeline();
  const textProps = isMuted
    ? { weight: 'medium', color: 'onBackgroundMuted' }
    : { weight: 'semibold' };
  const texts = (
    <>
      <Text
        variant={variant === 'row' ? 'body' : 'large'}
        {...textProps}
        numberOfLines={isLargeText || isExpanded ? undefined : 2}
        style={[styles.title, !isLargeText && styles.filling]}
      >
        {getEventTitle(entry.event)}
      </Text>
      <Text {...textProps} isTabular>
        {formatEntryTime(entry, display)}
      </Text>
    </>
  );
  return (
    <Animated.View style={[styles.line, variant !== 'row' && styles.blockLine, animatedStyle]}>
      <ColorDot color={color} />
      {isLargeText ? <View style={styles.filling}>{texts}</View> : texts}
    </Animated.View>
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
  filling: { flex: 1, minWidth: 0 },
  title: { textAlign: 'left' },
});
