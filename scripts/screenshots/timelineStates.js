const { getButton, getDay, getRow, getToast } = require('../../test/browser/support/locators');
const { callControl } = require('../../test/browser/support/openApp');
const {
  jumpToDate,
  pressInSheet,
  runRowAction,
  scrollTimeline,
} = require('../../test/browser/support/timeline');
const { createTimedEvent } = require('../../test/support/scenarioEvents');
const { calendars, events } = require('./sampleScenario');

const CALENDAR_IDS = calendars.map(({ id }) => id);
const LONG_TITLE = 'Parents’ evening with the new head of year, and the school play rehearsal';
const LONG_TITLE_EVENTS = [
  createTimedEvent(LONG_TITLE, '2027-01-11T11:00+01:00', 90, {
    location: 'The assembly hall, St Bartholomew’s Primary School, 148 Old Orchard Lane',
  }),
  createTimedEvent('اجتماع الفريق الأسبوعي لمراجعة خطة المشروع', '2027-01-11T15:00+01:00'),
  createTimedEvent('ארוחת ערב עם סבתא', '2027-01-12T19:00+01:00'),
  createTimedEvent('🎂 Donaudampfschifffahrtsgesellschaftsfeier', '2027-01-13T12:00+01:00'),
];

async function deletePotteryClass(page) {
  await runRowAction(getDay(page, '2027-01-12'), 'Pottery class', 'Delete');
}

/** @type {Record<string, import('./captureState').State>} */
module.exports = {
  'timeline-busy': {},
  'timeline-expanded-row': { prepare: (page) => runRowAction(page, 'Design review', 'Peek') },
  'timeline-later-weeks': {
    async prepare(page) {
      await getRow(page, 'Design review').waitFor();
      await scrollTimeline(page, 680, 40);
    },
  },
  'timeline-past': { prepare: (page) => jumpToDate(page, '2027-01-06') },
  'timeline-empty': { scenario: { events: [] } },
  'timeline-loading': { controls: { setDelay: 60_000 } },
  'timeline-load-error': {
    controls: { setFailingCalendarIds: CALENDAR_IDS },
    prepare: (page) => getButton(page, 'Try again').waitFor(),
  },
  'timeline-failing-calendar': {
    controls: { setFailingCalendarIds: ['work'] },
    prepare: (page) => getButton(page, 'Try again').waitFor(),
  },
  'timeline-no-calendars': { scenario: { calendars: [], events: [] } },
  'timeline-all-hidden': { scenario: { settings: { hiddenCalendarIds: CALENDAR_IDS } } },
  'timeline-no-writable-calendar': {
    scenario: { calendars: calendars.map((item) => ({ ...item, allowsModifications: false })) },
  },
  'timeline-other-zone': { scenario: { settings: { timeZone: 'Asia/Tokyo' } } },
  'timeline-12-hour': { scenario: { uses24hourClock: false } },
  'timeline-long-titles': {
    scenario: { events: LONG_TITLE_EVENTS },
    prepare: (page) => runRowAction(page, LONG_TITLE, 'Peek'),
  },
  'timeline-undo-toast': {
    async prepare(page) {
      await runRowAction(page, 'Design review', 'Delete');
      await pressInSheet(page, 'Delete event');
      await getToast(page).waitFor();
    },
  },
  'sheet-row-menu': {
    prepare: (page) => getButton(page, 'Actions for Design review').tap(),
  },
  'sheet-move': {
    async prepare(page) {
      await runRowAction(page, 'Design review', 'Move to');
      await page.getByText('Pick a date').waitFor();
    },
  },
  'sheet-month': { prepare: (page) => page.getByTestId('month-button').tap() },
  'sheet-month-picker': {
    async prepare(page) {
      await page.getByTestId('month-button').tap();
      await pressInSheet(page, 'January 2027');
    },
  },
  'sheet-delete': {
    scenario: { events: LONG_TITLE_EVENTS },
    async prepare(page) {
      await runRowAction(page, LONG_TITLE, 'Delete');
      await getButton(page, 'Delete event').waitFor();
    },
  },
  'sheet-delete-series': {
    async prepare(page) {
      await deletePotteryClass(page);
      await getButton(page, 'This event').waitFor();
    },
  },
  'sheet-refusal': {
    scenario: { events: events.map((event) => ({ ...event, refusalReason: 'laterEdits' })) },
    async prepare(page) {
      await deletePotteryClass(page);
      await pressInSheet(page, 'This and future');
      await getButton(page, 'Open phone calendar').waitFor();
    },
  },
  'sheet-suggestion': { prepare: (page) => page.getByRole('button', { name: 'Pip' }).tap() },
  overlay: {
    async prepare(page) {
      await getRow(page, 'Design review').waitFor();
      await callControl(page, 'setProximity', true);
      await page.getByTestId('time-overlay').waitFor();
    },
  },
};
