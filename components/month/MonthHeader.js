import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import { formatDateKey } from '../../util/time/dateKeys';
import IconButton from '../ui/IconButton';
import SectionHeading from '../ui/SectionHeading';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

const MONTH_STEP = {
  unit: 'month',
  monthCount: 1,
  previousIcon: ChevronLeft,
  nextIcon: ChevronRight,
};
const YEAR_STEP = {
  unit: 'year',
  monthCount: 12,
  previousIcon: ChevronsLeft,
  nextIcon: ChevronsRight,
};

/** The month name, its arrows and the weekday row. A tap on the name makes the arrows step by year. */
export default function MonthHeader({ title, monthStartKey, onShiftMonth }) {
  const { weekStart } = useDisplay();
  const [isYearStep, setIsYearStep] = useState(false);
  const step = isYearStep ? YEAR_STEP : MONTH_STEP;
  const initials = [...WEEKDAY_INITIALS.slice(weekStart), ...WEEKDAY_INITIALS.slice(0, weekStart)];

  return (
    <>
      {title && <SectionHeading style={styles.title}>{title}</SectionHeading>}
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Switches the arrows between months and years"
          onPress={() => setIsYearStep(!isYearStep)}
          style={styles.month}
        >
          <Text variant="subtitle" aria-live="polite">
            {formatDateKey(monthStartKey, 'MMMM ')}
            <Text variant="subtitle" color={isYearStep ? 'primary' : 'onBackground'}>
              {formatDateKey(monthStartKey, 'YYYY')}
            </Text>
          </Text>
        </Touchable>
        <IconButton
          label={`Previous ${step.unit}`}
          icon={step.previousIcon}
          size={24}
          onPress={() => onShiftMonth(-step.monthCount)}
        />
        <IconButton
          label={`Next ${step.unit}`}
          icon={step.nextIcon}
          size={24}
          onPress={() => onShiftMonth(step.monthCount)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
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
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  weekdays: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: 2, paddingBottom: 8 },
  weekday: { flex: 1, textAlign: 'center' },
});
