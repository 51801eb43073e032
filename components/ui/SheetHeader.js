import { StyleSheet, View } from 'react-native';

import Text from './Text';

export default function SheetHeader({ title, message }) {
  return (
    <View style={styles.header}>
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      {message && (
        <Text color="onBackgroundMuted" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 10 },
  message: { lineHeight: 22 },
});
