import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import useAnnouncement from '../../hooks/useAnnouncement';
import Text from '../ui/Text';

/** A line of text beside the control that it is about. An error is announced when it changes. */
export default function InlineMessage({ icon: Icon = CircleAlert, text, isError, style }) {
  const { colors } = useTheme();
  const color = isError ? 'error' : 'onBackgroundMuted';

  useAnnouncement(isError && text);

  return (
    <View style={[styles.message, style]}>
      <Icon size={16} color={colors[color]} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
