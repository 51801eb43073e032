import Repeat from 'lucide-react-native/icons/repeat';

import { useSheets } from '../../context/SheetContext';
import { formatRepeat, FREQUENCY_LABELS, isCustomRepeat } from '../../util/draft/repeatText';
import DetailRow from '../ui/DetailRow';
import MenuSheet from '../ui/MenuSheet';
import LockedRow from './LockedRow';
import useRepeatEndPrompt from './useRepeatEndPrompt';

const OPTIONS = [
  { value: null, label: 'Never' },
  ...Object.entries(FREQUENCY_LABELS).map(([value, label]) => ({ value, label })),
];

const LOCKED_REASON = 'Set in another app, and kept as it is.';

export default function RepeatRow({ repeat, storedRepeat, dateKey, hasUnknownRule, onEdit }) {
  const askForEnd = useRepeatEndPrompt(dateKey);
  const { showSheet } = useSheets();
  const isLocked = isCustomRepeat(repeat, hasUnknownRule);

  async function changeFrequency(frequency) {
    if (frequency === null || frequency === storedRepeat?.frequency) {
      onEdit({ repeat: frequency && storedRepeat });
      return;
    }
    // A count is never written, and dropping it unasked would make the series endless.
    const untilDateKey = repeat?.occurrenceCount
      ? await askForEnd(repeat)
      : (repeat?.untilDateKey ?? null);
    if (untilDateKey !== undefined) {
      onEdit({ repeat: { frequency, untilDateKey, occurrenceCount: null } });
    }
  }

  async function pickFrequency() {
    const selectedValue = repeat?.frequency ?? null;
    const frequency = await showSheet(MenuSheet, {
      title: 'Repeat',
      options: OPTIONS,
      selectedValue,
    });
    if (frequency !== undefined && frequency !== selectedValue) {
      await changeFrequency(frequency);
    }
  }

  const rowProps = { icon: Repeat, label: 'Repeat', value: formatRepeat(repeat, hasUnknownRule) };
  return isLocked ? (
    <LockedRow {...rowProps} reason={LOCKED_REASON} />
  ) : (
    <DetailRow {...rowProps} onPress={pickFrequency} />
  );
}
