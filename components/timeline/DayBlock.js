import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import { useTimeline } from '../../context/TimelineContext';
import { useTimelineStore } from '../../store/timelineStore';
import { RADIUS } from '../../util/theme/tokens';
import { formatShortDate } from '../../util/time/format';
import Text from '../ui/Text';
import DayEvents from './DayEvents';
import DayHeading from './DayHeading';
import DaySurface from './DaySurface';
import LoadingBar from './LoadingBar';

/** Today or Tomorrow. With `nowMs`, events that have ended are muted. */
export default function DayBlock({ dateKey, entries, isToday, statusLine, nowMs }) {
  const { colors } = useTheme();
  const display = useDisplay();
  const { startNewEvent } = useTimeline();
  const dayDetail = useTimelineStore((state) => state.dayDetailByDate[dateKey]);
  const isEmpty = entries?.length === 0;

  return (
    <DaySurface
      dateKey={dateKey}
      onPress={isEmpty ? () => startNewEvent(dateKey) : undefined}
      style={[
        styles.block,
        { backgroundColor: isToday ? colors.primaryContainer : colors.surface },
      ]}
    >
      <DayHeading dateKey={dateKey} entries={entries} style={styles.heading}>
        <Text variant={isToday ? 'display' : 'title'}>{isToday ? 'Today' : 'Tomorrow'}</Text>
        <Text weight="semibold" color={isToday ? 'onPrimaryContainer' : 'onBackgroundMuted'}>
          {formatShortDate(dateKey, display)}
        </Text>
      </DayHeading>
      {statusLine && (
        <Text testID="status-line" weight="bold" color="primary" style={styles.status}>
          {statusLine}
        </Text>
      )}
      {entries?.length > 0 ? (
        <DayEvents
          dateKey={dateKey}
          entries={entries}
          dayDetail={dayDetail === 'all' ? 'all' : 'list'}
          variant={isToday ? 'today' : 'tomorrow'}
          nowMs={nowMs}
        />
      ) : (
        <View style={styles.placeholder}>
          {isEmpty ? <Text color="onBackgroundMuted">Free all day</Text> : <LoadingBar />}
        </View>
      )}
    </DaySurface>
  );
}

const styles = StyleSheet.create({
  block: {
    marginHorizontal: 12,
    marginBottom: 8,
    paddingTop: 14,
    paddingBottom: 8,
    borderRadius: RADIUS.block,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 18,
  },
  status: { paddingHorizontal: 18, paddingBottom: 4 },
  placeholder: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 18 },
});
