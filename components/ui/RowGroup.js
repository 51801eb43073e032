import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';

/** A rounded surface with a divider between its children. */
export default function RowGroup({ children, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.surface }, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.control, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 14 },
});
