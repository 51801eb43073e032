import Check from 'lucide-react-native/icons/check';

import { useTheme } from '../../context/ThemeProvider';
import { useNowMs } from '../../store/clockStore';
import { formatOffset } from '../../util/time/format';
import { getOffsetMinutes } from '../../util/time/zones';
import DetailRow from '../ui/DetailRow';

/** @param {string} [props.timeZone] Undefined for a zone that the runtime rejects. */
export default function TimeZoneRow({ label, description, timeZone, isSelected, onPress }) {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const isSupported = timeZone !== undefined;
  return (
    <DetailRow
      role="radio"
      aria-checked={isSelected}
      disabled={!isSupported}
      label={label}
      description={description}
      value={isSupported ? formatOffset(getOffsetMinutes(nowMs, timeZone)) : 'Not on this phone'}
      hasChevron={false}
      onPress={onPress}
    >
      {isSelected && <Check size={20} color={colors.primary} />}
    </DetailRow>
  );
}
