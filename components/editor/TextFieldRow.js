import { StyleSheet, View } from 'react-native';

import IconTile from '../ui/IconTile';
import InlineMessage from './InlineMessage';
import WrappingTextInput from './WrappingTextInput';

/** A row of a RowGroup that holds a text field, with its `error` below it. */
export default function TextFieldRow({ icon, error, ...inputProps }) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconTile icon={icon} style={styles.tile} />
        <WrappingTextInput {...inputProps} style={styles.input} />
      </View>
      {error && <InlineMessage isError text={error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  tile: { marginVertical: 10 },
  input: { flex: 1, maxHeight: 220, paddingTop: 17, paddingBottom: 17 },
  error: { marginBottom: 12 },
});
