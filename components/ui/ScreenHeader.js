import { StyleSheet, View } from 'react-native';

import Text from './Text';

/** An optional centred title between the optional `start` and `end` elements. */
export default function ScreenHeader({ title, start, end }) {
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.start]}>{start}</View>
      {title && (
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.end]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  side: { flex: 1, minWidth: 44 },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
});
