import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDisplay } from '../../context/DisplayProvider';
import useMonthMarks from '../../hooks/useMonthMarks';
import { SPRING } from '../../util/theme/tokens';
import { addMonths, getMonthStartKey } from '../../util/time/dateKeys';
import getMonthWeekKeys from '../../util/timeline/getMonthWeekKeys';
import MonthDay, { DAY_HEIGHT } from './MonthDay';
import MonthHeader from './MonthHeader';
import MonthPicker from './MonthPicker';

const SWIPE_DISTANCE = 48;
const SLIDE_DISTANCE = 60;

/** Room for six weeks keeps the sheet's height, and so its arrows, still between months. */
const GRID_HEIGHT = 6 * DAY_HEIGHT;

/** Spreads `weekCount` rows over `GRID_HEIGHT`. */
function createCalendarTheme(weekCount) {
  const weekVerticalMargin = Math.floor((GRID_HEIGHT / weekCount - DAY_HEIGHT) / 2);
  return { calendarBackground: 'transparent', weekVerticalMargin };
}

const EmptyHeader = () => null;

/**
 * Sheet content with a month grid. It closes with `{ dateKey, isLongPress }`.
 *
 * @param {string} [props.title] Says what the date is for.
 * @param {string} [props.selectedDateKey] Decides the first month shown; today by default.
 * @param {string} [props.minDateKey] Earlier days are disabled.
 * @param {string} [props.longPressLabel] Names the long-press action for screen readers.
 */
export default function MonthSheet({
  title,
  selectedDateKey,
  minDateKey,
  longPressLabel,
  onClose,
}) {
  const { todayKey, weekStart } = useDisplay();
  const [monthStartKey, setMonthStartKey] = useState(getMonthStartKey(selectedDateKey ?? todayKey));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const marks = useMonthMarks(monthStartKey, { selectedDateKey, minDateKey, longPressLabel });
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offsetX.get()) / (2 * SLIDE_DISTANCE), 0.7),
    transform: [{ translateX: offsetX.get() }],
  }));

  function shiftMonth(monthCount) {
    setMonthStartKey((key) => addMonths(key, monthCount));
    offsetX.set(Math.sign(monthCount) * SLIDE_DISTANCE);
    offsetX.set(withSpring(0, SPRING));
  }

  function pickMonth(dateKey) {
    setMonthStartKey(dateKey);
    setIsPickerOpen(false);
  }

  const swipe = Gesture.Pan()
    .enabled(!isPickerOpen)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offsetX.set(translationX / 2))
    .onEnd(({ translationX }) => {
      offsetX.set(withSpring(0, SPRING));
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(shiftMonth, translationX < 0 ? 1 : -1);
      }
    });

  return (
    // On Android a sheet is outside the app's gesture root.
    <GestureHandlerRootView style={styles.root}>
      <MonthHeader
        title={title}
        monthStartKey={monthStartKey}
        isPickerOpen={isPickerOpen}
        onTogglePicker={() => setIsPickerOpen(!isPickerOpen)}
        onShiftMonth={shiftMonth}
      />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View testID="month-grid" style={[styles.grid, slideStyle]}>
          {isPickerOpen ? (
            <MonthPicker monthStartKey={monthStartKey} onPick={pickMonth} />
          ) : (
            <Calendar
              key={monthStartKey}
              current={monthStartKey}
              firstDay={weekStart}
              hideExtraDays
              disableMonthChange
              markedDates={marks}
              customHeader={EmptyHeader}
              dayComponent={MonthDay}
              theme={createCalendarTheme(getMonthWeekKeys(monthStartKey, weekStart).length)}
              style={styles.calendar}
              onDayPress={({ dateString }) => onClose({ dateKey: dateString, isLongPress: false })}
              onDayLongPress={({ dateString }) =>
                onClose({ dateKey: dateString, isLongPress: true })
              }
            />
          )}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, overflow: 'hidden' },
  grid: { minHeight: GRID_HEIGHT },
  calendar: { paddingLeft: 6, paddingRight: 6 },
});
