import Repeat from 'lucide-react-native/icons/repeat';

import { useSheets } from '../../context/SheetContext';
import { formatRepeat, FREQUENCY_LABELS, isCustomRepeat } from '../../util/draft/repeatText';
import DetailRow from '../ui/DetailRow';
import MenuSheet from '../ui/MenuSheet';
import LockedRow from './LockedRow';

const OPTIONS = [
  { value: null, label: 'Never' },
  ...Object.entries(FREQUENCY_LABELS).map(([value, label]) => ({ value, label })),
];

const LOCKED_REASON = 'Set in another app, and kept as it is.';

export default function RepeatRow({ repeat, hasUnknownRule, onEdit }) {
  const { showSheet } = useSheets();
  const isLocked = isCustomRepeat(repeat, hasUnknownRule);

  async function pickFrequency() {
    const selectedValue = repeat?.frequency ?? null;
    const frequency = await showSheet(MenuSheet, {
      title: 'Repeat',
      options: OPTIONS,
      selectedValue,
    });
    if (frequency !== undefined && frequency !== selectedValue) {
      const untilDateKey = repeat?.untilDateKey ?? null;
      onEdit({ repeat: frequency && { frequency, untilDateKey, occurrenceCount: null } });
    }
  }

  const rowProps = { icon: Repeat, label: 'Repeat', value: formatRepeat(repeat, hasUnknownRule) };
  return isLocked ? (
    <LockedRow {...rowProps} reason={LOCKED_REASON} />
  ) : (
    <DetailRow {...rowProps} onPress={pickFrequency} />
  );
}
