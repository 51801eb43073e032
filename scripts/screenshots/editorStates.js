const { getButton, getDay, getRow, getToast } = require('../../test/browser/support/locators');
const { callControl } = require('../../test/browser/support/openApp');

async function openNewEvent(page, title = 'Coffee and cake') {
  await getButton(page, 'New event').tap();
  await page.getByTestId('title-input').fill(title);
}

async function openPotteryClass(page) {
  await getRow(getDay(page, '2027-01-12'), 'Pottery class').tap();
  await getButton(page, 'Save').waitFor();
}

/** Returns the state of a new event after a tap on the button whose name starts with `name`. */
function createTapState(name) {
  return {
    async prepare(page) {
      await openNewEvent(page);
      await page.getByRole('button', { name: new RegExp(`^${name}`) }).tap();
    },
  };
}

/** @type {Record<string, import('./captureState').State>} */
module.exports = {
  'editor-hour': { prepare: (page) => openNewEvent(page, '') },
  'editor-minute': {
    async prepare(page) {
      await openNewEvent(page);
      await page.getByTestId('hour-14').tap();
    },
  },
  'editor-12-hour': { scenario: { uses24hourClock: false }, prepare: openNewEvent },
  'editor-all-day': {
    async prepare(page) {
      await openNewEvent(page);
      await page.getByRole('switch', { name: 'All day' }).tap();
    },
  },
  'editor-invalid-title': {
    prepare: (page) => openNewEvent(page, 'Coffee and cake with the team. '.repeat(9)),
  },
  'editor-failed-save': {
    async prepare(page) {
      await openNewEvent(page);
      await callControl(page, 'failNextWrite');
      await getButton(page, 'Save').tap();
      await getToast(page).waitFor();
    },
  },
  'editor-deleted-elsewhere': {
    async prepare(page) {
      await getRow(page, 'Design review').tap();
      await page.getByRole('button', { name: /^Alarm/ }).waitFor();
      await callControl(page, 'removeEvent', 'sample-2');
      await page.getByText('deleted or moved').waitFor();
    },
  },
  'editor-saved-event': { prepare: (page) => getRow(page, 'Dentist').tap() },
  'editor-saved-event-end': {
    async prepare(page) {
      await openPotteryClass(page);
      await page.getByRole('button', { name: /^Delete/ }).scrollIntoViewIfNeeded();
    },
  },
  'editor-view-only': { prepare: (page) => getRow(page, 'Mum’s birthday').tap() },
  'sheet-scope': {
    async prepare(page) {
      await openPotteryClass(page);
      await page.getByTestId('title-input').fill('Glazing');
      await getButton(page, 'Save').tap();
      await getButton(page, 'This event').waitFor();
    },
  },
  'sheet-date': createTapState('Date'),
  'sheet-discard': createTapState('Cancel'),
  'sheet-alarm': createTapState('Alarm'),
  'sheet-repeat': createTapState('Repeat'),
  'sheet-calendar': createTapState('Calendar'),
};
