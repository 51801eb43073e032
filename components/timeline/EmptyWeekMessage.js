import { StyleSheet, View } from 'react-native';

import Mascot from '../ui/Mascot';
import Text from '../ui/Text';

export default function EmptyWeekMessage() {
  return (
    <View style={styles.container}>
      <Mascot size={64} hasClosedEyes />
      <Text variant="large" style={styles.message}>
        Nothing planned — hold a day to add one.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 30,
    paddingVertical: 24,
  },
  message: { flex: 1, lineHeight: 24 },
});
