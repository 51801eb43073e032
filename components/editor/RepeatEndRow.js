import Flag from 'lucide-react-native/icons/flag';

import { useDisplay } from '../../context/DisplayProvider';
import { useSheets } from '../../context/SheetContext';
import { formatRepeatEnd } from '../../util/draft/repeatText';
import MonthSheet from '../month/MonthSheet';
import DetailRow from '../ui/DetailRow';
import MenuSheet from '../ui/MenuSheet';

const SHEET_TITLE = 'Repeat until';
const OPTIONS = [
  { value: 'date', label: 'Pick a date' },
  { value: 'never', label: 'No end date' },
];

export default function RepeatEndRow({ repeat, dateKey, onEdit }) {
  const display = useDisplay();
  const { showSheet } = useSheets();

  function setEnd(untilDateKey) {
    onEdit({ repeat: { frequency: repeat.frequency, untilDateKey, occurrenceCount: null } });
  }

  async function pickEnd() {
    const hasEnd = repeat.untilDateKey !== null || repeat.occurrenceCount !== null;
    const choice = hasEnd
      ? await showSheet(MenuSheet, { title: SHEET_TITLE, options: OPTIONS })
      : 'date';
    if (choice === 'never') {
      setEnd(null);
    } else if (choice === 'date') {
      const selectedDateKey = repeat.untilDateKey > dateKey ? repeat.untilDateKey : dateKey;
      const result = await showSheet(MonthSheet, {
        title: SHEET_TITLE,
        selectedDateKey,
        minDateKey: dateKey,
      });
      if (result) {
        setEnd(result.dateKey);
      }
    }
  }

  return (
    <DetailRow
      icon={Flag}
      label="Until"
      value={formatRepeatEnd(repeat, display)}
      onPress={pickEnd}
    />
  );
}
