import { resolveDraft } from '../../../util/draft/draft';
import validateDraft from '../../../util/draft/validateDraft';
import { createBase } from './draftFixtures';

function createRepeat(untilDateKey) {
  return { frequency: 'weekly', untilDateKey, occurrenceCount: null };
}

function isValid(source, edits, isNew = false) {
  return validateDraft(resolveDraft(createBase(source), edits), edits, { isNew }).isValid;
}

test.each([
  ['a blank title', { title: ' \n' }, false],
  ['a 200-character title', { title: 'a'.repeat(200) }, true],
  ['a title of 200 emoji', { title: '🎉'.repeat(200) }, true],
  ['a 201-character title', { title: 'a'.repeat(201) }, false],
  ['a 500-character location', { location: 'a'.repeat(500) }, true],
  ['a 501-character location', { location: 'a'.repeat(501) }, false],
  ['a repeat that ends on the first day', { repeat: createRepeat('2027-03-11') }, true],
  ['a repeat that ends before the first day', { repeat: createRepeat('2027-03-10') }, false],
])('validates %s', (_description, edits, expected) => {
  expect(isValid({}, edits)).toBe(expected);
});

test.each([{ title: '' }, { title: 'a'.repeat(5000) }, { location: 'a'.repeat(600) }])(
  'accepts stored text that breaks a limit while it is untouched (%#)',
  (source) => {
    expect(isValid(source, { durationMinutes: 30 })).toBe(true);
  },
);

test.each([{ title: '' }, { calendarId: null }])('rejects a new event with %j', (source) => {
  expect(isValid(source, {}, true)).toBe(false);
});
