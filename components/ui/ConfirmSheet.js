import { StyleSheet, View } from 'react-native';

import Button from './Button';
import SheetHeader from './SheetHeader';

/**
 * Sheet content that asks a question. It closes with the `value` of the pressed action, or with
 * undefined for the cancel button.
 *
 * @param {object[]} props.actions Each has a `value` and the props of a Button.
 */
export default function ConfirmSheet({ title, message, actions, cancelLabel = 'Cancel', onClose }) {
  return (
    <>
      <SheetHeader title={title} message={message} />
      <View style={styles.actions}>
        {actions.map(({ value, ...buttonProps }) => (
          <Button key={buttonProps.label} {...buttonProps} onPress={() => onClose(value)} />
        ))}
        <Button label={cancelLabel} variant="secondary" onPress={() => onClose(undefined)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: 20, paddingTop: 10 },
});
