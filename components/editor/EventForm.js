import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../../context/DisplayProvider';
import { useSheets } from '../../context/SheetContext';
import useIsPastFirstFrame from '../../hooks/useIsPastFirstFrame';
import { clearDraft, editDraft, useDraftStore } from '../../store/draftStore';
import { quoteEventTitle } from '../../util/calendar/eventText';
import { hasUnsavedChanges } from '../../util/draft/changes';
import { createDraftBase, resolveDraft } from '../../util/draft/draft';
import validateDraft from '../../util/draft/validateDraft';
import MonthSheet from '../month/MonthSheet';
import AllDaySection from './AllDaySection';
import DateRow from './DateRow';
import DeleteRow from './DeleteRow';
import DetailFields from './DetailFields';
import EditorHeader from './EditorHeader';
import InlineMessage from './InlineMessage';
import NoCalendarNotice from './NoCalendarNotice';
import TimedSection from './TimedSection';
import TitleField from './TitleField';
import useDiscardGuard from './useDiscardGuard';
import useSaveDraft from './useSaveDraft';

/** Leaves room above the keyboard for the focused row and its error. */
const KEYBOARD_GAP = 64;
const BOTTOM_PADDING = 24;

/** A hook of its own, so that the compiler memoizes it and an edit never converts the notes again. */
function useDraftBase(source) {
  return createDraftBase(source, useDisplay().timeZone);
}

function getDiscardMessage(editedEvent, draft) {
  if (editedEvent) {
    return `Your changes to ${quoteEventTitle(editedEvent)} will be lost.`;
  }
  return `${draft.title.trim() ? quoteEventTitle(draft) : 'This event'} won’t be added.`;
}

/**
 * @param {import('../../util/draft/draft').DraftSource} props.source
 * @param {import('../../util/calendar/types').EventDetails} [props.editedEvent] Absent when new.
 * @param {boolean} [props.isLoading] True until `source` has its alarms and repeat.
 */
export default function EventForm({ source, editedEvent, isLoading, notice }) {
  const insets = useSafeAreaInsets();
  const { showSheet } = useSheets();
  const isPastFirstFrame = useIsPastFirstFrame();
  const base = useDraftBase(source);
  const edits = useDraftStore((state) => state.edits);
  useEffect(() => clearDraft, []);

  const isNew = !editedEvent;
  const draft = resolveDraft(base, edits);
  const { isValid, errors } = validateDraft(draft, edits, { isNew });
  const { isSaving, saveDraft } = useSaveDraft(base, editedEvent);
  const { close, forceClose } = useDiscardGuard({
    hasChanges: hasUnsavedChanges(base, edits),
    isSaving,
    message: getDiscardMessage(editedEvent, draft),
  });

  const editFields = (values) => editDraft(base, values);

  async function pickDate() {
    const result = await showSheet(MonthSheet, { selectedDateKey: draft.dateKey });
    if (result) {
      editFields({ dateKey: result.dateKey });
    }
  }

  async function saveAndClose() {
    if (await saveDraft()) {
      forceClose();
    }
  }

  return (
    <>
      <EditorHeader
        title={isNew ? 'New event' : 'Edit event'}
        closeLabel="Cancel"
        canSave={isValid && !(isNew && isLoading)}
        isSaving={isSaving}
        onClose={close}
        onSave={saveAndClose}
      />
      {/* The page keeps its position when the keyboard closes, so the dial stays under the finger. */}
      <KeyboardAwareScrollView
        testID="editor-scroll"
        bottomOffset={KEYBOARD_GAP}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      >
        <View style={[styles.form, isSaving && styles.inert]}>
          <View>
            {notice}
            {draft.calendarId === null && <NoCalendarNotice />}
            <TitleField
              title={draft.title}
              error={errors.title}
              shouldAutoFocus={isNew && source.calendarId !== null}
              onEdit={editFields}
            />
            <DateRow
              dateKey={draft.dateKey}
              isAllDay={draft.isAllDay}
              onPickDate={pickDate}
              onEdit={editFields}
            />
            {errors.date && <InlineMessage isError text={errors.date} />}
            <View style={styles.timing}>
              {draft.isAllDay ? (
                <AllDaySection
                  dateKey={draft.dateKey}
                  dayCount={draft.dayCount}
                  onPickDate={pickDate}
                  onEdit={editFields}
                />
              ) : (
                <TimedSection draft={draft} editedEvent={editedEvent} onEdit={editFields} />
              )}
            </View>
          </View>
          {isPastFirstFrame && (
            <DetailFields
              base={base}
              draft={draft}
              locationError={errors.location}
              editedEvent={editedEvent}
              isLoaded={!isLoading}
              onEdit={editFields}
            />
          )}
          {isPastFirstFrame && editedEvent && (
            <DeleteRow event={editedEvent} onDeleted={forceClose} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, paddingHorizontal: 16 },
  timing: { marginTop: 5 },
  inert: { pointerEvents: 'none' },
});
