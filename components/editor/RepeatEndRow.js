import Flag from 'lucide-react-native/icons/flag';

import { useDisplay } from '../../context/DisplayProvider';
import { formatRepeatEnd } from '../../util/draft/repeatText';
import DetailRow from '../ui/DetailRow';
import useRepeatEndPrompt from './useRepeatEndPrompt';

export default function RepeatEndRow({ repeat, dateKey, onEdit }) {
  const display = useDisplay();
  const askForEnd = useRepeatEndPrompt(dateKey);

  async function pickEnd() {
    const untilDateKey = await askForEnd(repeat);
    if (untilDateKey !== undefined) {
      onEdit({ repeat: { frequency: repeat.frequency, untilDateKey, occurrenceCount: null } });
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
