import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import DetailRow from '../ui/DetailRow';
import Text from '../ui/Text';

/** A DetailRow whose value cannot be changed, with the `reason` below it. */
export default function LockedRow({ reason, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <View accessible>
      <DetailRow {...rowProps}>
        <Lock size={14} color={colors.onBackgroundMuted} style={styles.lock} />
      </DetailRow>
      <Text variant="caption" color="onBackgroundMuted" style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { marginLeft: -4 },
  reason: { marginTop: -12, paddingLeft: 60, paddingRight: 14, paddingBottom: 12 },
});
