import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import IconButton from './IconButton';
import TextInput from './TextInput';

/** A TextInput with a search icon and a clear button. */
export default function SearchField({ value, onChangeText, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}>
      <Search size={18} color={colors.onBackgroundMuted} />
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          label="Clear"
          icon={X}
          size={18}
          color="onBackgroundMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1 },
});
