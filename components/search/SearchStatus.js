import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { useDisplay } from '../../context/DisplayProvider';
import useAnnouncement from '../../hooks/useAnnouncement';
import { formatCount, formatDateWithYear } from '../../util/time/format';
import Text from '../ui/Text';

/** The number of results and the dates that the search has covered so far. */
export default function SearchStatus({
  resultCount,
  hasMoreResults,
  isLoading,
  firstDateKey,
  lastDateKey,
}) {
  const { colors } = useTheme();
  const display = useDisplay();
  const range = `${formatDateWithYear(firstDateKey, display)} – ${formatDateWithYear(lastDateKey, display)}`;
  const countText = hasMoreResults
    ? `First ${resultCount} results`
    : formatCount(resultCount, 'result');
  useAnnouncement(!isLoading && countText);
  return (
    <View style={styles.status}>
      <Text
        testID="search-status"
        variant="label"
        color="onBackgroundMuted"

        style={styles.text}
      >
        {`${countText} · ${range}`}
      </Text>
      {isLoading && (
        <ActivityIndicator size="small" color={colors.primary} aria-label="Searching" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 30,
  },
  text: { flex: 1 },
});
