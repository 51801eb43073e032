import { Keyboard, StyleSheet } from 'react-native';

import TextInput from '../ui/TextInput';

/**
 * A text field that grows with its text.
 *
 * @param {boolean} [props.canBreakLines] Otherwise the return key closes the keyboard.
 */
export default function WrappingTextInput({ canBreakLines, style, ...props }) {
  const singleParagraphProps = {
    returnKeyType: 'done',
    blurOnSubmit: true,
    onSubmitEditing: Keyboard.dismiss,
  };
  return (
    <TextInput
      multiline
      {...(!canBreakLines && singleParagraphProps)}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Native multiline fields grow by default; `fieldSizing` gives a browser's the same behaviour.
  input: { fieldSizing: 'content' },
});
