import { MAX_LOCATION_LENGTH, MAX_TITLE_LENGTH } from './limits';

/** Counts code points, so that an emoji is not two characters. */
function getLengthError(text, maxLength, fieldName) {
  const length = text === undefined ? 0 : [...text.trim()].length;
  return length > maxLength
    ? `A ${fieldName} can have up to ${maxLength} characters. This one has ${length}.`
    : null;
}

/**
 * Checks the edited fields only: values that another app stored are never a reason to refuse a
 * save. Each error is text for the user, or null.
 *
 * @returns {{ isValid: boolean,
 *   errors: { title: string | null, location: string | null, date: string | null } }}
 */
export default function validateDraft(draft, edits, { isNew }) {
  const untilDateKey = edits.repeat?.untilDateKey;
  const errors = {
    title: getLengthError(edits.title, MAX_TITLE_LENGTH, 'title'),
    location: getLengthError(edits.location, MAX_LOCATION_LENGTH, 'place'),
    date:
      untilDateKey && untilDateKey < draft.dateKey
        ? 'This date is after the repeat ends. Change it, or “Until” below.'
        : null,
  };
  const isTitleMissing = (isNew || 'title' in edits) && draft.title.trim() === '';
  const isValid =
    !isTitleMissing && draft.calendarId !== null && !Object.values(errors).some(Boolean);
  return { isValid, errors };
}
