import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import useIsLargeText from '../../hooks/useIsLargeText';
import { NO_TARGET_CALENDAR_MESSAGE } from '../../util/draft/targetCalendars';
import { formatDuration } from '../../util/time/format';
import useNewEvent from '../events/useNewEvent';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import AnimatedMascot from './AnimatedMascot';

const LINE_HEIGHT = 28;

function getAccessibleText({ title, durationMinutes }) {
  return `${title}, ${formatDuration(durationMinutes)}`;
}

/** Sheet content. "Add this" closes it with the Editor's route parameters. */
export default function SuggestionSheet({ initialSuggestion, getNextSuggestion, onClose }) {
  const { todayKey } = useDisplay();
  const { canAddEvents } = useNewEvent();
  const isLargeText = useIsLargeText();
  const [suggestion, setSuggestion] = useState(initialSuggestion);
  const { id, title, durationMinutes } = suggestion;
  const secondaryStyle = !isLargeText && styles.halfWidth;

  function showNextSuggestion() {
    const nextSuggestion = getNextSuggestion();
    setSuggestion(nextSuggestion);
    AccessibilityInfo.announceForAccessibility(getAccessibleText(nextSuggestion));
  }

  return (
    <View style={styles.content}>
      <AnimatedMascot size={112} hopKey={id} />
      <Text variant="label" color="onBackgroundMuted" role="heading" style={styles.heading}>
        Pip has an idea
      </Text>
      {/* Two texts, so that a line never breaks inside the duration. */}
      <View
        testID="suggestion"
        accessible
        aria-label={getAccessibleText(suggestion)}
        style={styles.suggestion}
      >
        <Text variant="subtitle" style={styles.line}>{`${title} `}</Text>
        <Text variant="subtitle" style={styles.line}>{`— ${formatDuration(durationMinutes)}`}</Text>
      </View>
      {!canAddEvents && <Notice isFlush message={NO_TARGET_CALENDAR_MESSAGE} />}
      <Button
        label="Add this"
        isDisabled={!canAddEvents}
        onPress={() => onClose({ dateKey: todayKey, template: { title, durationMinutes } })}
      />
      <View style={[styles.secondaryActions, !isLargeText && styles.row]}>
        <Button
          label="Another"
          variant="secondary"
          icon={Shuffle}
          onPress={showNextSuggestion}
          style={secondaryStyle}
        />
        <Button
          label="Close"
          variant="text"
          onPress={() => onClose(undefined)}
          style={secondaryStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20 },
  heading: { marginTop: 4, textAlign: 'center' },
  suggestion: {
    // Room for two lines keeps the sheet's height the same for most suggestions.
    minHeight: 2 * LINE_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    marginTop: 2,
    marginBottom: 12,
  },
  line: { flexShrink: 1, lineHeight: LINE_HEIGHT, textAlign: 'center' },
  secondaryActions: { gap: 10, marginTop: 10 },
  row: { flexDirection: 'row' },
  halfWidth: { flex: 1, paddingHorizontal: 8 },
});
