import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { useSheets } from '../../context/SheetContext';
import { useCreateEventMutation, useUpdateEventMutation } from '../../hooks/eventMutations';
import useDefaultCalendarId from '../../hooks/useDefaultCalendarId';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import { getEdits } from '../../store/draftStore';
import { quoteEventTitle } from '../../util/calendar/eventText';
import { getEventChanges, getNewEvent } from '../../util/draft/changes';
import { createDraftBase } from '../../util/draft/draft';
import useScopePrompt from '../events/useScopePrompt';
import useWriteErrorHandler from '../events/useWriteErrorHandler';
import ConfirmSheet from '../ui/ConfirmSheet';
import useSaveReporter from './useSaveReporter';

/** One occurrence cannot have a rule or a calendar of its own. */
function getScopeOptions(changes) {
  if (!('repeat' in changes || 'calendarId' in changes)) {
    return {};
  }
  const subject = 'repeat' in changes ? 'repeat' : 'calendar';
  return {
    scopes: ['future'],
    message: `A change of ${subject} applies from this event on. Earlier ones stay as they are.`,
  };
}

/** Reads the store directly, because its change event arrives late. Resolves to null when gone. */
function readCurrentDetails(calendarStore, event, timeZone) {
  return calendarStore
    .getEventDetails(event, { timeZone })
    .catch((error) => (error.code === 'notFound' ? null : Promise.reject(error)));
}

/**
 * Returns `isSaving` and `saveDraft()`, which resolves to true when the editor can close. It
 * reports a failure to the user and never rejects.
 *
 * @param {import('../../util/draft/draft').DraftBase} base
 * @param {import('../../util/calendar/types').EventDetails} [editedEvent] Absent for a new event.
 */
export default function useSaveDraft(base, editedEvent) {
  const { calendar } = useServices();
  const navigation = useNavigation();
  // Unique to this opening of the editor, and so equal across the retries of its save.
  const requestId = useRoute().key;
  const { showSheet } = useSheets();
  const createEvent = useCreateEventMutation();
  const updateEvent = useUpdateEventMutation();
  const askForScope = useScopePrompt();
  const showWriteError = useWriteErrorHandler();
  const reportSave = useSaveReporter();
  const fallbackCalendarId = useDefaultCalendarId(base.source.calendarId);
  const [isSaving, setIsSaving] = useState(false);
  const { timeZone } = base;

  async function saveNewEvent(edits) {
    const event = await createEvent(getNewEvent(base, edits), { timeZone, requestId });
    reportSave(event, edits, { isNew: true });
    return true;
  }

  /** Nothing is being saved while the user answers the question of `answerPromise`. */
  async function waitForAnswer(answerPromise) {
    setIsSaving(false);
    const answer = await answerPromise;
    setIsSaving(true);
    return answer;
  }

  async function offerSaveAsNew(edits) {
    const shouldSave = await waitForAnswer(
      showSheet(ConfirmSheet, {
        title: `${quoteEventTitle(editedEvent)} is gone`,
        message:
          'It was deleted or moved in another app. You can save your version as a new event.',
        actions: [{ label: 'Save as new', value: true }],
        cancelLabel: 'Keep editing',
      }),
    );
    const calendarId = edits.calendarId ?? fallbackCalendarId ?? base.source.calendarId;
    return shouldSave === true && saveNewEvent({ ...edits, calendarId });
  }

  /** `scope` is absent at first. Once the user has chosen one, the event is read again. */
  async function saveChanges(edits, scope) {
    const details = await readCurrentDetails(calendar, editedEvent, timeZone);
    if (details === null) {
      return offerSaveAsNew(edits);
    }
    const changes = getEventChanges(createDraftBase(details, timeZone), edits);
    if (Object.keys(changes).length === 0) {
      return true;
    }
    if (details.seriesId !== null && !scope) {
      const chosenScope = await waitForAnswer(askForScope(details, getScopeOptions(changes)));
      return chosenScope !== undefined && saveChanges(edits, chosenScope);
    }
    const event = await updateEvent(details, changes, { timeZone, scope, requestId });
    reportSave(event, edits, { isNew: false });
    return true;
  }

  async function reportFailure(error) {
    setIsSaving(false);
    await showWriteError(error, 'save', editedEvent);
    return false;
  }

  const saveDraft = useExclusiveAction(async () => {
    // A second tap can arrive after a quick save and before the screen has gone.
    if (!navigation.isFocused()) {
      return false;
    }
    Keyboard.dismiss();
    setIsSaving(true);
    const save = editedEvent ? saveChanges : saveNewEvent;
    const isSaved = await save(getEdits()).catch(reportFailure);
    setIsSaving(false);
    return isSaved;
  });

  return { isSaving, saveDraft };
}
