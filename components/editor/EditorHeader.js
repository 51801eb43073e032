import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import useIsLargeText from '../../hooks/useIsLargeText';
import ScreenHeader from '../ui/ScreenHeader';
import Text from '../ui/Text';
import PillButton from './PillButton';

/** Both buttons fit a 320 pt window up to this scale. */
const MAX_FONT_SCALE = 2;

/** Without `onSave` there is no Save button. With large text the title gives way to the buttons. */
export default function EditorHeader({ title, closeLabel, canSave, isSaving, onClose, onSave }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const closeButton = (
    <PillButton label={closeLabel} disabled={isSaving} onPress={onClose}>
      <Text color="onBackgroundMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {closeLabel}
      </Text>
    </PillButton>
  );
  const saveButton = onSave && (
    <PillButton
      label="Save"
      aria-busy={isSaving}
      backgroundColor={canSave ? 'primary' : 'surfaceVariant'}
      disabled={!canSave || isSaving}
      onPress={onSave}
      style={styles.save}
    >
      <Text
        weight="bold"
        color={canSave ? 'onPrimary' : 'onBackgroundMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isSaving && styles.hidden}
      >
        Save
      </Text>
      {isSaving && <ActivityIndicator color={colors.onPrimary} style={StyleSheet.absoluteFill} />}
    </PillButton>
  );
  return (
    <ScreenHeader title={isLargeText ? undefined : title} start={closeButton} end={saveButton} />
  );
}

const styles = StyleSheet.create({
  save: { marginRight: 8, paddingHorizontal: 20 },
  hidden: { opacity: 0 },
});
