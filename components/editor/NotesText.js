import TextIcon from 'lucide-react-native/icons/text-align-start';
import { StyleSheet, View } from 'react-native';

import { MAX_DISPLAYED_NOTES_LENGTH } from '../../util/draft/limits';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

/** How much of notes over `MAX_DISPLAYED_NOTES_LENGTH` is shown. */
const EXCERPT_LENGTH = 300;

/** A row of a RowGroup with notes that cannot be edited here. */
export default function NotesText({ notes }) {
  const isTooLong = notes.length > MAX_DISPLAYED_NOTES_LENGTH;
  return (
    <View style={styles.row}>
      <IconTile icon={TextIcon} />
      <View style={styles.content}>
        <Text selectable style={styles.notes}>
          {isTooLong ? `${notes.slice(0, EXCERPT_LENGTH)}…` : notes}
        </Text>
        {isTooLong && (
          <Text variant="caption" color="onBackgroundMuted">
            These notes are too long to show here. They stay as they are, and your phone’s calendar
            has them in full.
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  content: { flex: 1, gap: 8, paddingVertical: 6 },
  notes: { lineHeight: 22 },
});
