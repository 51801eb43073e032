import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import useTimeZoneLabel from '../../hooks/useTimeZoneLabel';
import { useNowMs } from '../../store/clockStore';
import { formatLongDate, formatTime } from '../../util/time/format';
import Text from '../ui/Text';

const MAX_FONT_SIZE = 116;
const SIDE_MARGIN = 24;
const PERIOD_SCALE = 0.3;

/** The widths of "00:00" and of "00:00 pm", in multiples of the font size. */
const WIDTH_EM = 2.8;
const WIDTH_WITH_PERIOD_EM = 3.4;

/** The time, fitted to the window, and the date. It announces both to screen readers. */
export default function CurrentTime() {
  const display = useDisplay();
  const nowMs = useNowMs();
  const zoneText = useTimeZoneLabel();
  const { width } = useWindowDimensions();

  const timeText = formatTime(nowMs, display);
  const dateText = formatLongDate(display.todayKey, display);
  const announcement = [timeText, dateText, zoneText].filter(Boolean).join(', ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const [digits, period] = timeText.split(' ');
  const widthEm = period ? WIDTH_WITH_PERIOD_EM : WIDTH_EM;
  const fontSize = Math.min(MAX_FONT_SIZE, (width - 2 * SIDE_MARGIN) / widthEm);

  return (
    <View style={styles.content}>
      <Text
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={[styles.time, { fontSize }]}
      >
        {digits}
        {period && (
          <Text
            weight="bold"
            color="onPrimary"
            allowFontScaling={false}
            style={[styles.period, { fontSize: fontSize * PERIOD_SCALE }]}
          >
            {` ${period}`}
          </Text>
        )}
      </Text>
      <Text weight="semibold" color="onPrimary" style={styles.date}>
        {dateText}
      </Text>
      {zoneText && (
        <Text variant="large" weight="medium" color="onPrimary" style={styles.zone}>
          {zoneText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIDE_MARGIN },
  time: { letterSpacing: -3, textAlign: 'center' },
  period: { letterSpacing: 0 },
  date: { marginTop: -8, fontSize: 24, textAlign: 'center' },
  zone: { marginTop: 8, textAlign: 'center' },
});
