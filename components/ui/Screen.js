import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeProvider';
import { MAX_CONTENT_WIDTH } from '../../util/theme/tokens';

/**
 * The themed background with one centred column.
 *
 * @param {('top' | 'bottom')[]} [props.edges] The safe-area edges to keep clear, besides the sides.
 */
export default function Screen({ edges = ['top'], children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={[...edges, 'left', 'right']}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
