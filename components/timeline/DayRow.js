import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { useTimeline } from '../../context/TimelineContext';
import { setDayDetail, useTimelineStore } from '../../store/timelineStore';
import { getWeekdayName } from '../../util/time/format';
import Text from '../ui/Text';
import DayEvents from './DayEvents';
import DayHeading from './DayHeading';
import DaySurface from './DaySurface';
import LoadingBar from './LoadingBar';

const DATE_WIDTH = 62;
const DAY_NUMBER_WIDTH = 23;
const DATE_INSET = 18;

/** Any day but Today and Tomorrow: its date beside its events, or above them at large text sizes. */
export default function DayRow({ dateKey, entries, defaultDetail }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { startNewEvent, isLargeText } = useTimeline();
  const dayDetail = useTimelineStore((state) => state.dayDetailByDate[dateKey]) ?? defaultDetail;
  const isEmpty = entries?.length === 0;

  function handlePress() {
    if (isEmpty) {
      startNewEvent(dateKey);
    } else {
      setDayDetail(dateKey, dayDetail === 'summary' ? 'list' : defaultDetail);
    }
  }

  return (
    <DaySurface
      dateKey={dateKey}
      onPress={handlePress}
      style={[styles.day, !isLargeText && styles.sideBySide, { borderColor: colors.border }]}
    >
      <DayHeading
        dateKey={dateKey}
        entries={entries}
        style={[styles.heading, !isLargeText && { width: DATE_INSET + DATE_WIDTH * fontScale }]}
      >
        <Text
          variant="large"
          weight="bold"
          color={isEmpty ? 'onBackgroundMuted' : 'onBackground'}
          isTabular
          style={{ minWidth: DAY_NUMBER_WIDTH * fontScale }}
        >
          {Number(dateKey.slice(-2))}
        </Text>
        <Text variant="label" color="onBackgroundMuted">
          {getWeekdayName(dateKey)}
        </Text>
      </DayHeading>
      <View style={!isLargeText && styles.events}>
        {entries === undefined && (
          <View style={styles.placeholder}>
            <LoadingBar />
          </View>
        )}
        {entries?.length > 0 && (
          <DayEvents dateKey={dateKey} entries={entries} dayDetail={dayDetail} variant="row" />
        )}
      </View>
    </DaySurface>
  );
}

const styles = StyleSheet.create({
  day: { marginHorizontal: 12, paddingVertical: 2, borderBottomWidth: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: DATE_INSET,
  },
  events: { flex: 1 },
  placeholder: { height: 44, justifyContent: 'center', paddingLeft: 10 },
});
