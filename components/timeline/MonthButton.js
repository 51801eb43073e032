import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useSheets } from '../../context/SheetContext';
import { useTheme } from '../../context/ThemeProvider';
import useTimeZoneLabel from '../../hooks/useTimeZoneLabel';
import { jumpToDate, setDayDetail, useTimelineStore } from '../../store/timelineStore';
import { showTimeOverlay } from '../../store/timeOverlayStore';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import { getMonthStartKey } from '../../util/time/dateKeys';
import { formatMonth } from '../../util/time/format';
import MonthSheet from '../month/MonthSheet';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'showTime', label: 'Show the time' }];

/** The month on screen, which opens the month sheet, and the zone while it is not the phone's. */
export default function MonthButton({ onNewEvent }) {
  const { colors } = useTheme();
  const { showSheet } = useSheets();
  const { todayKey } = useDisplay();
  const monthStartKey = useTimelineStore((state) =>
    getMonthStartKey(state.firstVisibleDateKey ?? todayKey),
  );
  const timeZoneLabel = useTimeZoneLabel();

  async function pickDate() {
    const selectedDateKey = useTimelineStore.getState().firstVisibleDateKey ?? todayKey;
    const choice = await showSheet(MonthSheet, { selectedDateKey, longPressLabel: 'New event' });
    if (choice?.isLongPress) {
      onNewEvent(choice.dateKey);
    } else if (choice) {
      setDayDetail(choice.dateKey, 'list');
      jumpToDate(choice.dateKey, todayKey);
    }
  }

  return (
    <View style={styles.container}>
      <Touchable
        testID="month-button"
        accessibilityHint="Go to a date"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => showTimeOverlay()}
        onPress={pickDate}
        style={styles.button}
      >
        <View style={styles.month}>
          <Text variant="heading" style={styles.monthName}>
            {formatMonth(monthStartKey, todayKey)}
          </Text>
          <ChevronDown size={18} color={colors.onBackground} />
        </View>
        {timeZoneLabel && (
          <Text variant="caption" weight="semibold" color="primary">
            {timeZoneLabel}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'flex-start' },
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: RADIUS.control,
  },
  month: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  monthName: { flexShrink: 1, fontSize: 18 },
});
