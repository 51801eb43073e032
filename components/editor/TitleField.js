import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FONTS } from '../../util/theme/tokens';
import InlineMessage from './InlineMessage';
import WrappingTextInput from './WrappingTextInput';

const MAX_FONT_SCALE = 2;
/** Four lines at font scale 1. A longer title scrolls. */
const MAX_HEIGHT = 152;

export default function TitleField({ title, error, shouldAutoFocus, onEdit }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View>
      <WrappingTextInput
        testID="title-input"
        label="Title"
        placeholder="Add a title"
        autoFocus={shouldAutoFocus}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={title}
        onChangeText={(text) => onEdit({ title: text })}
        style={[styles.input, { maxHeight: MAX_HEIGHT * fontScale }]}
      />
      {error && <InlineMessage isError text={error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 4,
    fontFamily: FONTS.bold,
    fontSize: 30,
    letterSpacing: -0.7,
  },
  error: { marginBottom: 6 },
});
