import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS, withAlpha } from '../../util/theme/tokens';

/** The placeholder for the events of a day that has not loaded, so that it does not read as free. */
export default function LoadingBar() {
  const { colors } = useTheme();
  return (
    <View
      testID="loading-bar"
      style={[styles.bar, { backgroundColor: withAlpha(colors.onBackground, 0.08) }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { width: '55%', height: 12, borderRadius: RADIUS.pill },
});
