import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import useAnnouncement from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import { formatDateKey } from '../../util/time/dateKeys';
import IconButton from '../ui/IconButton';
import SectionHeading from '../ui/SectionHeading';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

const MONTH_STEP = { unit: 'month', monthCount: 1 };
const YEAR_STEP = { unit: 'year', monthCount: 12 };

/** The month name, its arrows and the weekday row. While `isPickerOpen` the arrows step by year. */
export default function MonthHeader({
  title,
  monthStartKey,
  isPickerOpen,
  onTogglePicker,
  onShiftMonth,
}) {
  const { colors } = useTheme();
  const { weekStart } = useDisplay();
  const monthName = formatDateKey(monthStartKey, 'MMMM YYYY');
  useAnnouncement(monthName);
  const step = isPickerOpen ? YEAR_STEP : MONTH_STEP;
  const initials = [...WEEKDAY_INITIALS.slice(weekStart), ...WEEKDAY_INITIALS.slice(0, weekStart)];

  return (
    <>
      {title && <SectionHeading style={styles.title}>{title}</SectionHeading>}
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Picks a month and year"
          aria-expanded={isPickerOpen}
          onPress={onTogglePicker}
          style={styles.month}
        >
          <Text variant="subtitle" style={styles.monthName}>
            {monthName}
          </Text>
          <View style={isPickerOpen && styles.flipped}>
            <ChevronDown size={18} color={colors.onBackground} />
          </View>
        </Touchable>
        <IconButton
          label={`Previous ${step.unit}`}
          icon={ChevronLeft}
          size={24}
          onPress={() => onShiftMonth(-step.monthCount)}
        />
        <IconButton
          label={`Next ${step.unit}`}
          icon={ChevronRight}
          size={24}
          onPress={() => onShiftMonth(step.monthCount)}
        />
      </View>
      <View aria-hidden style={[styles.weekdays, isPickerOpen && styles.hidden]}>
        {initials.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            weight="semibold"
            color="onBackgroundMuted"
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 20, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  month: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    borderRadius: RADIUS.control,
  },
  monthName: { flexShrink: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  hidden: { opacity: 0 },
  weekdays: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: 2, paddingBottom: 8 },
  weekday: { flex: 1, textAlign: 'center' },
});
