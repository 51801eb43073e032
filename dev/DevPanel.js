import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

const COVER_DURATION_MS = 1500;
const HOUR_MS = 3_600_000;

function createActions(controls) {
  return {
    Shake: controls.emitShake,
    'Cover sensor': () => {
      controls.setProximity(true);
      setTimeout(() => controls.setProximity(false), COVER_DURATION_MS);
    },
    'Revoke access': () => controls.setPermission('denied'),
    'Grant access': () => controls.setPermission('granted'),
    'Fail next write': controls.failNextWrite,
    'Outside change': () => {
      const startMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;
      controls.putEvent({
        id: `outside-${Date.now()}`,
        title: 'Added by another app',
        startDate: new Date(startMs).toISOString(),
        endDate: new Date(startMs + HOUR_MS).toISOString(),
      });
    },
  };
}

/** A collapsed tab at the bottom edge that drives the fake services. */
export default function DevPanel({ controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const actions = isOpen ? Object.entries(createActions(controls)) : [];

  function runAction(action) {
    setIsOpen(false);
    action();
  }

  return (
    <View style={styles.panel}>
      {actions.map(([label, action]) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => runAction(action)}
          style={styles.action}
        >
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={10}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text style={styles.label}>{isOpen ? 'Close' : 'Dev'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    bottom: 16,
    borderTopRightRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: '#000000B3',
  },
  action: { paddingHorizontal: 14, paddingVertical: 14 },
  toggle: { paddingHorizontal: 8, paddingVertical: 5 },
  label: { color: '#FFFFFF', fontSize: 12, textAlign: 'center' },
});
