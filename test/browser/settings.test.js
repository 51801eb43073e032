const { expect, test } = require('@playwright/test');

const { createTimedEvent, HOME, WORK } = require('../support/scenarioEvents');
const { getButton, getDay, getRow, getToast } = require('./support/locators');
const { callControl, openApp } = require('./support/openApp');

const CALENDARS = [HOME, WORK];

function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

function selectTab(page, name) {
  return getControl(page, 'tab', name).tap();
}

async function pickTimeZone(page, city) {
  await page.getByRole('button', { name: 'Time zone' }).tap();
  await page.getByTestId('time-zone-search').fill(city);
  await page.getByRole('radio', { name: city }).tap();
}

test('a Sunday week start ends the rest of the week on Saturday', async ({ page }) => {
  // A day of the current week lists all of its events, and a later day only its first.
  const events = ['16', '17'].flatMap((day) => [
    createTimedEvent(`Breakfast ${day}`, `2027-01-${day}T08:00+01:00`),
    createTimedEvent(`Lunch ${day}`, `2027-01-${day}T12:00+01:00`),
  ]);
  await openApp(page, { calendars: CALENDARS, events });
  await expect(getRow(getDay(page, '2027-01-17'), 'Lunch')).toBeVisible();

  await selectTab(page, 'Settings');
  await getControl(page, 'radio', 'Sunday').tap();
  await selectTab(page, 'Timeline');

  await expect(page.getByText('17–23 Jan')).toBeVisible();
  await expect(getRow(getDay(page, '2027-01-16'), 'Lunch')).toBeVisible();
  await expect(getRow(getDay(page, '2027-01-17'), 'Lunch')).toBeHidden();
});

test('a zone 3 h ahead shows a 10:00 event at 13:00', async ({ page }) => {
  const events = [createTimedEvent('Dentist', '2027-01-12T10:00+01:00')];
  await openApp(page, { calendars: CALENDARS, events });
  await expect(getRow(page, 'Dentist')).toContainText('10:00');

  await selectTab(page, 'Settings');
  await pickTimeZone(page, 'Dubai');
  await selectTab(page, 'Timeline');

  await expect(getRow(page, 'Dentist')).toContainText('13:00');
});

test('a save is silent and still with sound and vibration off', async ({ page }) => {
  async function saveEvent(title) {
    await getButton(page, 'New event').tap();
    await page.getByTestId('title-input').fill(title);
    await getButton(page, 'Save').tap();
    await expect(getRow(page, title)).toBeVisible();
    return callControl(page, 'getFeedbackLog');
  }

  await openApp(page, { calendars: CALENDARS });
  const logWithFeedback = await saveEvent('Drums');
  expect(logWithFeedback).toContainEqual({ type: 'sound', name: 'save' });
  expect(logWithFeedback).toContainEqual({ type: 'vibration', name: 'save' });

  await selectTab(page, 'Settings');
  await getControl(page, 'switch', 'Sound').tap();
  await getControl(page, 'switch', 'Vibration').tap();
  await selectTab(page, 'Timeline');

  expect(await saveEvent('Library')).toEqual(logWithFeedback);
});

test('a hidden calendar leaves the Timeline', async ({ page }) => {
  const events = [
    createTimedEvent('Dentist', '2027-01-12T10:00+01:00'),
    createTimedEvent('Review', '2027-01-12T11:00+01:00', 60, { calendarId: WORK.id }),
  ];
  await openApp(page, { calendars: CALENDARS, events });
  await expect(getRow(page, 'Review')).toBeVisible();

  await selectTab(page, 'Settings');
  await getControl(page, 'switch', 'Work').tap();
  await selectTab(page, 'Timeline');

  await expect(getRow(page, 'Review')).toBeHidden();
  await expect(getRow(page, 'Dentist')).toBeVisible();
});

test.describe('after every setting has been changed', () => {
  const RADIO_NAMES = ['Slate', 'Sunday'];
  const SWITCH_NAMES = ['Sound', 'Vibration', 'Work', 'Cover for the time'];

  async function expectSettings(page, { isChanged }) {
    for (const name of RADIO_NAMES) {
      await expect(getControl(page, 'radio', name)).toBeChecked({ checked: isChanged });
    }
    for (const name of SWITCH_NAMES) {
      await expect(getControl(page, 'switch', name)).toBeChecked({ checked: !isChanged });
    }
    const timeZoneRow = page.getByRole('button', { name: 'Time zone' });
    await expect(timeZoneRow).toContainText(isChanged ? 'Tokyo' : 'Device');
  }

  async function restartInSettings(page) {
    await page.reload();
    await selectTab(page, 'Settings');
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, { calendars: CALENDARS });
    await selectTab(page, 'Settings');
    for (const name of RADIO_NAMES) {
      await getControl(page, 'radio', name).tap();
    }
    for (const name of SWITCH_NAMES) {
      await getControl(page, 'switch', name).tap();
    }
    await pickTimeZone(page, 'Tokyo');
  });

  test('a restart keeps them and never applies the default theme', async ({ page }) => {
    await restartInSettings(page);
    await expectSettings(page, { isChanged: true });
    const log = await callControl(page, 'getSystemLog');
    const windowColors = log
      .filter(({ type }) => type === 'setWindowColor')
      .map(({ value }) => value);
    expect(windowColors).toEqual(['#252C35']);
  });

  test('a reset restores the defaults, also after a restart', async ({ page }) => {
    await getButton(page, 'Reset settings').tap();
    await getButton(page, 'Reset').tap();
    await expect(getToast(page)).toContainText('Settings reset');
    await expectSettings(page, { isChanged: false });
    await restartInSettings(page);
    await expectSettings(page, { isChanged: false });
  });
});
