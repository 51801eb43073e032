import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** A message about the whole event, at the top of the editor. */
export default function Notice({ text, actionLabel, onAction }) {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.primaryContainer }]}>
      <Text weight="semibold" color="onPrimaryContainer" style={styles.text}>
        {text}
      </Text>
      {actionLabel && <Button label={actionLabel} isCompact onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    gap: 10,
    marginTop: 4,
    marginBottom: 8,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADIUS.control,
  },
  text: { lineHeight: 22 },
});
