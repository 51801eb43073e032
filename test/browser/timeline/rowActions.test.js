const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getButton, getDay, getRow, getSheet, getToast } = require('../support/locators');
const { callControl, listStoredEvents, openApp } = require('../support/openApp');
const { pressInSheet, runRowAction } = require('../support/timeline');

/** Shorter than the 8 s after which an Undo toast hides by itself. */
const TOAST_EXIT_TIMEOUT_MS = 4000;

const dentist = createTimedEvent('Dentist', '2027-01-14T14:30+01:00', 45, {
  location: 'Room 4',
  notes: 'Bring the form',
  alarms: [{ relativeOffsetMinutes: -15 }],
});
const pottery = createTimedEvent('Pottery', '2027-01-05T18:00+01:00', 90, {
  rrule: 'FREQ=WEEKLY;COUNT=4',
});

async function listStoredStarts(page) {
  return (await listStoredEvents(page)).map((event) => event.startDate.slice(0, 16));
}

async function deleteDentist(page) {
  await runRowAction(page, 'Dentist', 'Delete');
  await pressInSheet(page, 'Delete event');
}

test('delete: the event leaves the Timeline and the calendar', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await deleteDentist(page);
  await expect(getRow(page, 'Dentist')).toHaveCount(0);
  expect(await listStoredEvents(page)).toEqual([]);
});

test('Undo brings a deleted event back with its fields', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await deleteDentist(page);
  await getButton(page, 'Undo').tap();
  await expect(getRow(page, 'Dentist')).toBeVisible();
  const { id, ...fields } = dentist;
  expect(await listStoredEvents(page)).toMatchObject([fields]);
});

test('an Undo toast hides behind a sheet and the editor, and then returns', async ({ page }) => {
  await openApp(page, { events: [dentist, pottery] });
  await deleteDentist(page);
  await getButton(page, 'Undo').waitFor();
  await getButton(getDay(page, '2027-01-12'), 'Actions for Pottery').tap();
  await expect(getToast(page)).toBeHidden({ timeout: TOAST_EXIT_TIMEOUT_MS });
  await pressInSheet(page, 'Edit');
  await getButton(page, 'Save').waitFor();
  await expect(getToast(page)).toBeHidden({ timeout: TOAST_EXIT_TIMEOUT_MS });

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Undo').tap();
  await expect(getRow(page, 'Dentist')).toBeVisible();
});

test('a failed Undo can be tried again', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await deleteDentist(page);
  await getButton(page, 'Undo').waitFor();
  await callControl(page, 'failNextWrite');
  await getButton(page, 'Undo').tap();
  await getButton(page, 'Try again').tap();
  await expect(getRow(page, 'Dentist')).toBeVisible();
});

test('a failed delete says so and keeps the event', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await callControl(page, 'failNextWrite');
  await deleteDentist(page);
  await expect(getToast(page)).toContainText('Couldn’t delete the event');
  await expect(getRow(page, 'Dentist')).toBeVisible();
});

test('an event with guests warns that there is no Undo, and offers none', async ({ page }) => {
  await openApp(page, { events: [{ ...dentist, hasGuests: true }] });
  await runRowAction(page, 'Dentist', 'Delete');
  await expect(getSheet(page)).toContainText('can’t be undone');
  await pressInSheet(page, 'Delete event');
  await expect(getToast(page)).toHaveText('Event deleted');
});

for (const [scopeLabel, expectedDays] of [
  ['This event', ['05', '19', '26']],
  ['This and future', ['05']],
]) {
  test(`deletes "${scopeLabel}" of a series`, async ({ page }) => {
    await openApp(page, { events: [pottery] });
    await runRowAction(getDay(page, '2027-01-12'), 'Pottery', 'Delete');
    await pressInSheet(page, scopeLabel);
    await expect
      .poll(() => listStoredStarts(page))
      .toEqual(expectedDays.map((day) => `2027-01-${day}T17:00`));
  });
}

test('a refused series change offers the phone’s calendar at that time', async ({ page }) => {
  await openApp(page, { events: [{ ...pottery, refusalReason: 'notSynced' }] });
  await runRowAction(getDay(page, '2027-01-12'), 'Pottery', 'Delete');
  await pressInSheet(page, 'This event');
  await pressInSheet(page, 'Open phone calendar');
  await expect
    .poll(() => callControl(page, 'getSystemLog'))
    .toContainEqual({ type: 'openCalendarApp', value: Date.parse('2027-01-12T17:00Z') });
});

test('moves an event to tomorrow in three taps', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await runRowAction(page, 'Dentist', 'Move to');
  await pressInSheet(page, 'Tomorrow');
  await expect(getRow(getDay(page, '2027-01-12'), 'Dentist')).toContainText('14:30');
  expect(await listStoredStarts(page)).toEqual(['2027-01-12T13:30']);
});

test('moves an event to a picked date and shows it there', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await runRowAction(page, 'Dentist', 'Move to');
  await pressInSheet(page, 'Pick a date');
  await pressInSheet(page, 'Next month');
  await page.getByTestId('month-day-2027-02-26').tap();
  await expect(getRow(getDay(page, '2027-02-26'), 'Dentist')).toBeInViewport();
});

test('Undo takes back a move', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await runRowAction(page, 'Dentist', 'Move to');
  await pressInSheet(page, 'Next week');
  await getButton(page, 'Undo').tap();
  await expect(getRow(getDay(page, '2027-01-14'), 'Dentist')).toBeInViewport();
  expect(await listStoredStarts(page)).toEqual(['2027-01-14T13:30']);
});

test('duplicates an event', async ({ page }) => {
  await openApp(page, { events: [dentist] });
  await runRowAction(page, 'Dentist', 'Duplicate');
  await getButton(page, 'Save').tap();
  await expect(getRow(page, 'Dentist')).toHaveCount(2);
  const { id, ...fields } = dentist;
  expect(await listStoredEvents(page)).toMatchObject([fields, fields]);
});
