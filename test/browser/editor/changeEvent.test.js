const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getButton, getDay, getRow, getSheet, getToast } = require('../support/locators');
const { callControl, listStoredEvents } = require('../support/openApp');
const {
  createDentist,
  getSlider,
  getTitleInput,
  openNewEvent,
  openSavedEvent,
  saveAndWait,
  tapInSheet,
  THURSDAY,
} = require('./editorDriver');

async function listStoredTitles(page) {
  return (await listStoredEvents(page)).map((event) => event.title);
}

for (const [scopeLabel, expectedTitles] of [
  ['This event', ['Pottery', 'Glazing', 'Pottery']],
  ['This and future', ['Pottery', 'Glazing', 'Glazing']],
]) {
  test(`saving an occurrence asks for the scope, and "${scopeLabel}" applies`, async ({ page }) => {
    const rule = { rrule: 'FREQ=WEEKLY;COUNT=3' };
    await openSavedEvent(page, createTimedEvent('Pottery', '2027-01-07T18:00+01:00', 90, rule));
    await getTitleInput(page).fill('Glazing');
    await getButton(page, 'Save').tap();
    await expect(getSheet(page)).toContainText('Change “Pottery”?');
    await tapInSheet(page, getButton(page, scopeLabel));
    await expect(getRow(getDay(page, THURSDAY), 'Glazing')).toBeVisible();
    expect(await listStoredTitles(page)).toEqual(expectedTitles);
  });
}

test('a failed write keeps the draft, and a second try saves it', async ({ page }) => {
  await openNewEvent(page);
  await getTitleInput(page).fill('Vet');
  await callControl(page, 'failNextWrite');
  await getButton(page, 'Save').tap();
  await expect(getToast(page)).toContainText('Couldn’t save the event');
  await expect(getTitleInput(page)).toHaveValue('Vet');
  expect(await listStoredTitles(page)).toEqual([]);

  await saveAndWait(page);
  expect(await listStoredTitles(page)).toEqual(['Vet']);
});

test('Cancel asks before it discards changes', async ({ page }) => {
  await openSavedEvent(page, createDentist());
  await getTitleInput(page).fill('Vet');
  await getButton(page, 'Cancel').tap();
  await tapInSheet(page, getButton(page, 'Keep editing'));
  await expect(getTitleInput(page)).toHaveValue('Vet');

  await getButton(page, 'Cancel').tap();
  await tapInSheet(page, getButton(page, 'Discard'));
  await expect(getTitleInput(page)).toHaveCount(0);
  expect(await listStoredTitles(page)).toEqual(['Dentist']);
});

test('an outside change keeps the draft, and the save applies only the user’s changes', async ({
  page,
}) => {
  await openSavedEvent(page, createDentist());
  await getTitleInput(page).fill('Dental check');
  await getButton(page, '5 minutes longer').tap();
  const movedEvent = createTimedEvent('Dentist', '2027-01-15T09:00+01:00', 45, {
    location: 'Room 4',
  });
  await callControl(page, 'putEvent', movedEvent);
  await expect(getSlider(page, 'Start time')).toHaveAttribute('aria-valuetext', '09:00');
  await expect(getTitleInput(page)).toHaveValue('Dental check');

  await saveAndWait(page);
  expect(await listStoredEvents(page)).toMatchObject([
    {
      title: 'Dental check',
      location: 'Room 4',
      startDate: '2027-01-15T08:00:00.000Z',
      endDate: '2027-01-15T08:50:00.000Z',
    },
  ]);
});

test('an event that was deleted elsewhere can be saved as new', async ({ page }) => {
  const original = createDentist({ location: 'Room 4', alarms: [{ relativeOffsetMinutes: -15 }] });
  await openSavedEvent(page, original);
  await getTitleInput(page).fill('Dental check');
  await callControl(page, 'removeEvent', original.id);
  await getButton(page, 'Save').tap();
  await tapInSheet(page, getButton(page, 'Save as new'));

  await expect(getRow(getDay(page, THURSDAY), 'Dental check')).toBeVisible();
  const { location, alarms, startDate, endDate } = original;
  expect(await listStoredEvents(page)).toMatchObject([{ location, alarms, startDate, endDate }]);
});
