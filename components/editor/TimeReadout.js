import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import useIsLargeText from '../../hooks/useIsLargeText';
import { countDaysBetween } from '../../util/time/dateKeys';
import { formatTime, getTimeParts } from '../../util/time/format';
import { getDateKey } from '../../util/time/zones';
import Text from '../ui/Text';
import ReadoutSegment from './ReadoutSegment';
import { READOUT_TEXT_PROPS, READOUT_TEXT_STYLE } from './RollingDigits';

function formatDayDifference(dayCount) {
  return dayCount === 1 ? 'next day' : `${dayCount} days later`;
}

/** The start and the end. Its height does not depend on them, so the dial below never moves. */
export default function TimeReadout({ dateKey, startMinutes, endMs, unit, onUnitChange }) {
  const display = useDisplay();
  const isLargeText = useIsLargeText();
  const { hour, minute, period } = getTimeParts(startMinutes, display);
  const endTime = formatTime(endMs, display);
  const dayCount = countDaysBetween(dateKey, getDateKey(endMs, display.timeZone));
  const endDay = dayCount > 0 ? formatDayDifference(dayCount) : '';

  return (
    <View style={[styles.readout, isLargeText && styles.stacked]}>
      <View style={styles.start}>
        <ReadoutSegment
          label="Hour"
          digits={hour}
          isSelected={unit === 'hour'}
          onPress={() => onUnitChange('hour')}
        />
        <Text aria-hidden {...READOUT_TEXT_PROPS} style={[READOUT_TEXT_STYLE, styles.colon]}>
          :
        </Text>
        <ReadoutSegment
          label="Minute"
          digits={minute}
          isSelected={unit === 'minute'}
          onPress={() => onUnitChange('minute')}
        />
        {period !== '' && (
          <Text variant="large" weight="bold" style={styles.period}>
            {period}
          </Text>
        )}
      </View>
      <View
        accessible
        aria-label={`Ends at ${endTime} ${endDay}`.trim()}
        style={isLargeText ? styles.stackedEnd : styles.end}
      >
        <Text variant="caption" weight="semibold" color="primary" style={styles.endDay}>
          {endDay || '\u00A0'}
        </Text>
        <Text variant="large" color="onBackgroundMuted" isTabular style={styles.endTime}>
          – {endTime}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', columnGap: 8 },
  stacked: { flexDirection: 'column', alignItems: 'center' },
  start: { flexDirection: 'row', alignItems: 'flex-end' },
  colon: { marginLeft: 2, marginRight: -2 },
  period: { marginLeft: 4, marginBottom: 6, lineHeight: 22 },
  end: { alignItems: 'flex-end', marginBottom: 6 },
  stackedEnd: { flexDirection: 'column-reverse', alignItems: 'center' },
  endDay: { lineHeight: 15 },
  endTime: { fontSize: 19, lineHeight: 22 },
});
