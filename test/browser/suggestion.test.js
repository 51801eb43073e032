const { expect, test } = require('@playwright/test');

const { HOME } = require('../support/scenarioEvents');
const { getButton } = require('./support/locators');
const { callControl, listStoredEvents, openApp } = require('./support/openApp');

test('a shake shows a suggestion, and "Add this" opens the prefilled editor', async ({ page }) => {
  await openApp(page, { calendars: [HOME] });
  await callControl(page, 'emitShake');
  const [title, durationText] = (await page.getByTestId('suggestion').textContent()).split(' — ');

  await getButton(page, 'Add this').tap();
  await expect(page.getByTestId('title-input')).toHaveValue(title);
  await expect(page.getByTestId('duration-value')).toContainText(durationText);

  await getButton(page, 'Save').tap();
  await expect
    .poll(() => listStoredEvents(page))
    .toMatchObject([{ title, startDate: '2027-01-11T10:00:00.000Z' }]);
});

for (const [reducedMotion, shouldHop] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the mascot ${shouldHop ? 'hops' : 'stands still'} with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, { calendars: [HOME] });
    await callControl(page, 'emitShake');
    const mascot = page.getByTestId('animated-mascot');
    await getButton(page, 'Another').tap({ trial: true });

    const transforms = await mascot.evaluateHandle((element) => {
      const values = new Set();
      new MutationObserver(() => values.add(element.style.transform)).observe(element, {
        attributes: true,
      });
      return values;
    });
    await getButton(page, 'Another').tap();
    await getButton(page, 'Close').tap();
    await expect(mascot).toBeHidden();

    expect(await transforms.evaluate((values) => values.size > 1)).toBe(shouldHop);
  });
}
