import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { useTheme } from '../../context/ThemeProvider';
import {
  formatTiming,
  getEventAccessibilityLabel,
  getEventTitle,
  toLabel,
} from '../../util/calendar/eventText';
import ColorDot from '../ui/ColorDot';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function SearchResultRow({ event, calendar, onPress }) {
  const { colors } = useTheme();
  const display = useDisplay();
  const location = toLabel(event.location ?? '');
  return (
    <Touchable
      testID="search-result"
      aria-label={getEventAccessibilityLabel(event, calendar, display)}
      onPress={() => onPress(event)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={styles.titleLine}>
        <ColorDot color={calendar?.color} />
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {getEventTitle(event)}
        </Text>
        {event.seriesId !== null && <Repeat size={16} color={colors.onBackgroundMuted} />}
      </View>
      <Text variant="label" color="onBackgroundMuted" numberOfLines={3} style={styles.detail}>
        {[formatTiming(event.timing, display), location].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 3,
    marginHorizontal: 12,
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderBottomWidth: 1,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1, fontSize: 17 },
  detail: { paddingLeft: 22 },
});
