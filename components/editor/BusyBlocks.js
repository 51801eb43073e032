import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { useCalendarsById } from '../../hooks/useCalendars';
import { TRACK_START_MINUTES } from '../../util/draft/sliderGeometry';

/** Keeps back-to-back events apart. */
const BLOCK_GAP = 1;

/** The day's other events on the start time slider, each in a pale shade of its calendar's colour. */
export default function BusyBlocks({ periods, pointsPerMinute }) {
  const { colors } = useTheme();
  const calendarsById = useCalendarsById();
  return periods.map(({ key, calendarId, startMinutes, endMinutes }) => (
    <View
      key={key}
      testID="busy-block"
      style={[
        styles.block,
        {
          left: (startMinutes - TRACK_START_MINUTES) * pointsPerMinute,
          width: Math.max(BLOCK_GAP, (endMinutes - startMinutes) * pointsPerMinute - BLOCK_GAP),
          backgroundColor: calendarsById.get(calendarId)?.color ?? colors.onBackgroundMuted,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  block: { position: 'absolute', top: 8, height: 20, borderRadius: 6, opacity: 0.3 },
});
