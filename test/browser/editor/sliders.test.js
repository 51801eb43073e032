const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getButton } = require('../support/locators');
const { listStoredEvents, openApp } = require('../support/openApp');
const { drag, getCenter, startTouch } = require('../support/touch');
const {
  dragUntil,
  getSlider,
  getTitleInput,
  openNewEvent,
  openSavedEvent,
  saveAndWait,
  THURSDAY,
} = require('./editorDriver');

/** Drags `handle` to the screen position `x` and holds it there until `slider` reads `valueText`. */
async function holdUntil(handle, x, slider, valueText) {
  const center = await getCenter(handle);
  const touch = await startTouch(handle.page(), center);
  await touch.moveBy(x - center.x);
  await expect(slider).toHaveAttribute('aria-valuetext', valueText, { timeout: 60_000 });
  await touch.release();
}

test('a 5-minute bar cannot be dragged shorter', async ({ page }) => {
  await openSavedEvent(page, createTimedEvent('Pills', `${THURSDAY}T08:00+01:00`, 5));
  const handle = page.getByTestId('duration-handle');
  await drag(handle, -70);
  await expect(page.getByTestId('duration-value')).toHaveText('5 min');
  await drag(handle, 20);
  await expect(page.getByTestId('duration-value')).toHaveText('15 min');
});

test('a bar held at its end grows up to 23:55 on the next day, then rescales', async ({ page }) => {
  await openNewEvent(page);
  const handle = page.getByTestId('duration-handle');
  await holdUntil(handle, 385, getSlider(page, 'Duration'), '36 h 55 min');
  await expect(page.getByLabel('Ends at 23:55 next day')).toBeVisible();
  await dragUntil(handle, -1, getSlider(page, 'Duration'), '36 h 40 min');
  await expect(page.getByLabel('Ends at 23:40 next day')).toBeVisible();
});

test('the marker sets the start and names an overlap, which does not block saving', async ({
  page,
}) => {
  await openNewEvent(page, { events: [createTimedEvent('Team lunch', '2027-01-14T12:00+01:00')] });
  await getTitleInput(page).fill('Vet');
  await dragUntil(page.getByTestId('start-handle'), 1, getSlider(page, 'Start time'), '11:45');
  await expect(page.getByText('Overlaps Team lunch')).toBeVisible();
  await saveAndWait(page);
  expect((await listStoredEvents(page))[0]).toMatchObject({
    title: 'Vet',
    startDate: '2027-01-14T10:45:00.000Z',
  });
});

for (const [x, expectedStart] of [
  [4, '00:00'],
  [386, '23:55'],
]) {
  test(`the slider scrolls to ${expectedStart} while the marker is held at its edge`, async ({
    page,
  }) => {
    await openNewEvent(page);
    await holdUntil(
      page.getByTestId('start-handle'),
      x,
      getSlider(page, 'Start time'),
      expectedStart,
    );
    await expect(getButton(page, 'Date, Thu 14 Jan')).toBeVisible();
  });
}

for (const testId of ['hour-18', 'start-handle', 'duration-handle']) {
  test(`a vertical drag from ${testId} scrolls the page and changes nothing`, async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await openNewEvent(page);
    await drag(page.getByTestId(testId), 0, -150);
    await expect(getTitleInput(page)).not.toBeInViewport();
    await expect(getSlider(page, 'Start hour')).toHaveAttribute('aria-valuetext', '11:00');
    await expect(page.getByTestId('duration-value')).toHaveText('1 h');
  });
}

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('the dial takes clicks and the bar a drag', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'New event').click();
    await page.getByTestId('hour-7').click();
    await page.getByTestId('minute-15').click();
    const handle = page.getByTestId('duration-handle');
    const { x, y, width } = await handle.boundingBox();
    await handle.hover();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + 58, y, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByLabel('Ends at 08:45')).toBeVisible();
  });
});

test('with Reduce Motion the bar moves to a new duration in one frame', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openNewEvent(page);
  const handle = page.getByTestId('duration-handle');
  await getCenter(handle);
  const styleLog = await handle.evaluateHandle((element) => {
    const transforms = new Set();
    const observer = new MutationObserver(() => transforms.add(element.style.transform));
    observer.observe(element, { attributeFilter: ['style'] });
    return transforms;
  });
  await getButton(page, '5 minutes longer').tap();
  await expect(page.getByTestId('duration-value')).toHaveText('1 h 5 min');
  await getCenter(handle);
  expect(await styleLog.evaluate((transforms) => transforms.size)).toBe(1);
});
