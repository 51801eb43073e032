import { StyleSheet } from 'react-native';

import Text from './Text';

/** A heading between DetailRows. It keeps the case of a name such as "iCloud". */
export default function GroupLabel({ children }) {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="onBackgroundMuted"
      role="heading"
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -4, paddingHorizontal: 14, paddingTop: 12 },
});
