import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import useIsLargeText from '../../hooks/useIsLargeText';
import { useNowMs } from '../../store/clockStore';
import { formatOffset } from '../../util/time/format';
import { getOffsetMinutes } from '../../util/time/zones';
import DetailRow from '../ui/DetailRow';
import Text from '../ui/Text';

/** @param {string} [props.timeZone] Undefined for a zone that the runtime rejects. */
export default function TimeZoneRow({ label, description, timeZone, isSelected, onPress }) {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const isLargeText = useIsLargeText();
  const isSupported = timeZone !== undefined;
  const offsetText = isSupported ? formatOffset(getOffsetMinutes(nowMs, timeZone)) : 'Unavailable';
  return (
    <DetailRow
      role="radio"
      aria-checked={isSelected}
      disabled={!isSupported}
      label={label}
      description={isLargeText ? `${description}\n${offsetText}` : description}
      onPress={onPress}
    >
      <View style={styles.end}>
        {!isLargeText && (
          <Text weight="semibold" color="onBackgroundMuted" isTabular>
            {offsetText}
          </Text>
        )}
        {isSelected && <Check size={20} color={colors.primary} />}
      </View>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  end: { minHeight: 43, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
