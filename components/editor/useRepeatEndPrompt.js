import { useSheets } from '../../context/SheetContext';
import MonthSheet from '../month/MonthSheet';
import MenuSheet from '../ui/MenuSheet';

const SHEET_TITLE = 'Repeat until';
const OPTIONS = [
  { value: 'date', label: 'Pick a date' },
  { value: 'never', label: 'No end date' },
];

/**
 * Returns `askForEnd(repeat)`, which resolves to a date key from `dateKey` on, to null for no end,
 * or to undefined on cancel.
 */
export default function useRepeatEndPrompt(dateKey) {
  const { showSheet } = useSheets();
  return async function askForEnd({ untilDateKey, occurrenceCount }) {
    const hasEnd = untilDateKey !== null || occurrenceCount !== null;
    const choice = hasEnd
      ? await showSheet(MenuSheet, { title: SHEET_TITLE, options: OPTIONS })
      : 'date';
    if (choice !== 'date') {
      return choice === 'never' ? null : undefined;
    }
    const selectedDateKey = untilDateKey > dateKey ? untilDateKey : dateKey;
    const result = await showSheet(MonthSheet, {
      title: SHEET_TITLE,
      selectedDateKey,
      minDateKey: dateKey,
    });
    return result?.dateKey;
  };
}
