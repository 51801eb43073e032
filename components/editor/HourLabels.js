import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import useIsLargeText from '../../hooks/useIsLargeText';
import { TRACK_END_MINUTES, TRACK_START_MINUTES } from '../../util/draft/sliderGeometry';
import { getTimeParts } from '../../util/time/format';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../util/time/units';
import Text from '../ui/Text';

/** A larger label would be cut by the edge of the slider. The readout gives the time in full. */
const MAX_FONT_SCALE = 1.5;

/** The scale below the start time slider. With large text it names every second hour. */
export default function HourLabels({ pointsPerMinute }) {
  const display = useDisplay();
  const intervalMinutes = (useIsLargeText() ? 2 : 1) * MINUTES_PER_HOUR;
  const labelCount = Math.ceil(TRACK_END_MINUTES / intervalMinutes);
  const labelWidth = intervalMinutes * pointsPerMinute;
  const marginLeft = -TRACK_START_MINUTES * pointsPerMinute - labelWidth / 2;
  return (
    <View style={[styles.row, { marginLeft, width: labelCount * labelWidth }]}>
      {Array.from({ length: labelCount }, (_, index) => {
        const { hour, period } = getTimeParts((index * intervalMinutes) % MINUTES_PER_DAY, display);
        return (
          <Text
            key={index}
            weight="semibold"
            color="onBackgroundMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {period ? `${hour} ${period}` : hour}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 2 },
  label: { flex: 1, fontSize: 12, textAlign: 'center' },
});
