import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import { formatShortDate } from '../../util/time/format';
import Switch from '../ui/Switch';
import Text from '../ui/Text';
import PillButton from './PillButton';

/** The date chip and the all-day switch. */
export default function DateRow({ dateKey, isAllDay, onPickDate, onEdit }) {
  const { colors } = useTheme();
  const display = useDisplay();
  const dateText = formatShortDate(dateKey, display, display.todayKey);
  return (
    <View style={styles.row}>
      <PillButton label={`Date, ${dateText}`} backgroundColor="surfaceVariant" onPress={onPickDate}>
        <CalendarIcon size={16} color={colors.onBackground} />
        <Text weight="semibold" style={styles.date}>
          {dateText}
        </Text>
        <ChevronDown size={16} color={colors.onBackground} />
      </PillButton>
      <PillButton
        label="All day"
        role="switch"
        aria-checked={isAllDay}
        onPress={() => onEdit({ isAllDay: !isAllDay })}
        style={styles.allDay}
      >
        <Text weight="semibold">All day</Text>
        <Switch isOn={isAllDay} />
      </PillButton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  date: { flexShrink: 1, fontSize: 15 },
  allDay: { gap: 10, paddingLeft: 4, paddingRight: 0 },
});
