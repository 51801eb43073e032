import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { jumpToDate } from '../../store/timelineStore';
import { addDays, getWeekStartKey } from '../../util/time/dateKeys';
import Button from '../ui/Button';

/** Tops a list that does not start today, and jumps to the start of the week before that day. */
export default function EarlierButton({ startDateKey }) {
  const { todayKey, weekStart } = useDisplay();
  const targetDateKey = getWeekStartKey(addDays(startDateKey, -1), weekStart);
  return (
    <Button
      label="Earlier"
      icon={ChevronUp}
      variant="text"
      isCompact
      onPress={() => jumpToDate(targetDateKey, todayKey)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
