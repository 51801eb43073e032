/** Steps that several Timeline tests share. */
const { getButton, getSheet } = require('./locators');
const { waitForFrame } = require('./touch');

/** Presses `name` in the open sheet. A string matches the start of the button's name. */
async function pressInSheet(page, name) {
  await getSheet(page)
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .tap();
}

/** @param scope A page, or a locator such as a day. */
async function runRowAction(scope, title, actionLabel) {
  const button = getButton(scope, `Actions for ${title}`);
  await button.tap();
  await pressInSheet(button.page(), actionLabel);
}

/** Picks `dateKey` in the month sheet, after pressing each of `buttonNames` in it. */
async function jumpToDate(page, dateKey, buttonNames = []) {
  await page.getByTestId('month-button').tap();
  for (const name of buttonNames) {
    await pressInSheet(page, name);
  }
  await page.getByTestId(`month-day-${dateKey}`).tap();
  await getSheet(page).waitFor({ state: 'detached' });
}

/** Scrolls the list by `distance`, `stepDistance` in each frame. */
async function scrollTimeline(page, distance, stepDistance = 400) {
  for (let scrolled = 0; scrolled < distance; scrolled += stepDistance) {
    await page.getByTestId('timeline-list').evaluate((list, step) => {
      list.scrollTop += step;
    }, stepDistance);
    await waitForFrame(page);
  }
}

module.exports = { jumpToDate, pressInSheet, runRowAction, scrollTimeline };
