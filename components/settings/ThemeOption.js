import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A radio button that previews the Timeline in `theme`. */
export default function ThemeOption({ theme, isSelected, onPress, style }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, style]}
    >
      <View style={[styles.preview, { backgroundColor: theme.colors.background }]}>
        <View style={[styles.today, { backgroundColor: theme.colors.primaryContainer }]}>
          <View style={[styles.title, { backgroundColor: theme.colors.primary }]} />
        </View>
        <View style={[styles.tomorrow, { backgroundColor: theme.colors.surfaceVariant }]} />
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            isSelected && styles.selectedOutline,
            { borderColor: isSelected ? colors.primary : colors.border },
          ]}
        />
      </View>
      <Text variant="label" weight="semibold" style={styles.label}>
        {theme.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { gap: 6, borderTopLeftRadius: RADIUS.control, borderTopRightRadius: RADIUS.control },
  preview: { height: 84, gap: 5, padding: 10, paddingBottom: 14, borderRadius: RADIUS.control },
  today: { flex: 3, borderRadius: 8 },
  title: { width: 26, height: 6, margin: 8, borderRadius: RADIUS.pill },
  tomorrow: { flex: 2, borderRadius: 8 },
  outline: { borderWidth: 1, borderRadius: RADIUS.control },
  selectedOutline: { borderWidth: 3 },
  label: { textAlign: 'center' },
});
