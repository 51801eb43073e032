import CalendarError from '../../../util/calendar/CalendarError';
import getErrorMessage from '../../../util/calendar/getErrorMessage';

const REFUSAL_REASONS = [
  'notSynced',
  'laterEdits',
  'editedOccurrence',
  'notOrganizer',
  'complexRule',
  'dayMove',
  'seriesCalendar',
  'allDaySwitch',
  'locationAlarm',
];

test('has a different sentence for each code and refusal reason', () => {
  const errors = [
    ...['permission', 'notFound', 'readOnly', 'refused', 'failed'].map(
      (code) => new CalendarError(code, 'message'),
    ),
    ...REFUSAL_REASONS.map((reason) => new CalendarError('refused', 'message', { reason })),
  ];
  const messages = errors.map((error) => getErrorMessage(error, 'save'));
  expect(new Set(messages).size).toBe(errors.length);
});

test.each([new TypeError('x is null'), { code: 'permission' }, undefined])(
  'reads %p as a failure of the action',
  (error) => {
    expect(getErrorMessage(error, 'delete')).toBe('Couldn’t delete the event. Please try again.');
  },
);
