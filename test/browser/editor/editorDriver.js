const { expect } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getButton, getDay, getRow, getSheet } = require('../support/locators');
const { openApp } = require('../support/openApp');
const { getCenter, longPress, startTouch, waitForFrame } = require('../support/touch');

const THURSDAY = '2027-01-14';
/** Less than one 5-minute step on either slider. */
const DRAG_INCREMENT = 3;

/** Thursday 14:30 to 15:15. */
function createDentist(overrides) {
  return createTimedEvent('Dentist', `${THURSDAY}T14:30+01:00`, 45, overrides);
}

function getTitleInput(page) {
  return page.getByTestId('title-input');
}

function getSlider(page, name) {
  return page.getByRole('slider', { name, exact: true });
}

/** Opens the editor on Thursday, from 11:00 to 12:00. */
async function openNewEvent(page, scenario) {
  await openApp(page, scenario);
  await longPress(getDay(page, THURSDAY), getTitleInput(page));
}

async function openSavedEvent(page, event) {
  await openApp(page, { events: [event] });
  await getRow(getDay(page, THURSDAY), event.title).tap();
  await expect(page.getByRole('button', { name: /^Alarm/ })).toBeAttached();
}

/** Taps `locator` in the open sheet and waits until that sheet has closed. */
async function tapInSheet(page, locator) {
  await locator.tap();
  await expect(getSheet(page)).toHaveCount(0);
}

async function saveAndWait(page) {
  await getButton(page, 'Save').tap();
  await expect(getTitleInput(page)).toHaveCount(0);
}

/** Drags `handle` in `direction` (1 or -1) until `slider` reads `valueText`, as a user would. */
async function dragUntil(handle, direction, slider, valueText) {
  const touch = await startTouch(handle.page(), await getCenter(handle));
  while ((await slider.getAttribute('aria-valuetext')) !== valueText) {
    await touch.moveBy(direction * DRAG_INCREMENT, 0, 1);
    await waitForFrame(handle.page());
  }
  await touch.release();
}

module.exports = {
  createDentist,
  dragUntil,
  getSlider,
  getTitleInput,
  openNewEvent,
  openSavedEvent,
  saveAndWait,
  tapInSheet,
  THURSDAY,
};
