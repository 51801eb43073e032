import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import { useCalendarsById } from '../../hooks/useCalendars';
import { formatEventDuration, formatTiming, getEventTitle } from '../../util/calendar/eventText';
import { RADIUS } from '../../util/theme/tokens';
import { countDaysBetween } from '../../util/time/dateKeys';
import ColorDot from '../ui/ColorDot';
import Text from '../ui/Text';

const MAX_TITLE_LENGTH = 500;

/** The head of the view-only card: calendar, title, time and length. */
export default function EventSummary({ event }) {
  const { colors } = useTheme();
  const display = useDisplay();
  const calendar = useCalendarsById().get(event.calendarId);
  const { timing } = event;
  const durationText = formatEventDuration(timing);
  const timingText = formatTiming(timing, display);
  // The timing of a one-day event already reads "all day".
  const hasDuration =
    !timing.isAllDay || countDaysBetween(timing.startDateKey, timing.endDateKey) > 1;
  return (
    <View style={[styles.summary, { backgroundColor: colors.primaryContainer }]}>
      {calendar && (
        <View style={styles.calendar}>
          <ColorDot color={calendar.color} />
          <Text
            variant="label"
            weight="semibold"
            color="onPrimaryContainer"
            style={styles.calendarTitle}
          >
            {calendar.title}
          </Text>
        </View>
      )}
      <Text
        selectable
        role="heading"
        variant="hero"
        color="onPrimaryContainer"
        style={styles.title}
      >
        {getEventTitle(event, MAX_TITLE_LENGTH)}
      </Text>
      <Text variant="large" color="onPrimaryContainer">
        {timingText}
      </Text>
      {hasDuration && (
        <Text weight="bold" color="primary">
          {durationText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, padding: 20, borderRadius: RADIUS.block },
  calendar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  calendarTitle: { flexShrink: 1 },
  title: { marginTop: 6, marginBottom: 14 },
});
