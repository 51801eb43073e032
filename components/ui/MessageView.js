import { ScrollView, StyleSheet } from 'react-native';

import Button from './Button';
import Mascot from './Mascot';
import Text from './Text';

/** An empty or error state that fills its parent: the mascot, what happened and what to do next. */
export default function MessageView({ title, message, actionLabel, onAction, hasClosedEyes }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Mascot size={96} hasClosedEyes={hasClosedEyes} />
      <Text variant="subtitle" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="onBackgroundMuted" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Button label={actionLabel} isCompact onPress={onAction} style={styles.action} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
    paddingBottom: 64,
  },
  title: { marginTop: 8, textAlign: 'center' },
  message: { maxWidth: 320, lineHeight: 22, textAlign: 'center' },
  action: { marginTop: 12 },
});
