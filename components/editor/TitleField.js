import { StyleSheet, View } from 'react-native';

import { FONTS } from '../../util/theme/tokens';
import InlineMessage from './InlineMessage';
import WrappingTextInput from './WrappingTextInput';

export default function TitleField({ title, error, shouldAutoFocus, onEdit }) {
  return (
    <View>
      <WrappingTextInput
        testID="title-input"
        label="Title"
        placeholder="Add a title"
        autoFocus={shouldAutoFocus}
        maxFontSizeMultiplier={2}
        value={title}
        onChangeText={(text) => onEdit({ title: text })}
        style={styles.input}
      />
      {error && <InlineMessage isError text={error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: 150,
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 4,
    fontFamily: FONTS.bold,
    fontSize: 30,
    letterSpacing: -0.7,
  },
  error: { marginBottom: 6 },
});
