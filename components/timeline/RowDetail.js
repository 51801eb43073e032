import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import Text from '../ui/Text';

export default function RowDetail({ icon: Icon, text, color = 'onBackgroundMuted' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.detail}>
      <View>
        <Icon size={16} color={colors[color]} />
      </View>
      <Text weight="semibold" color={color} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 11 },
  text: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});
