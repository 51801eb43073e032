/** Locators for what the user sees. */

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getDay(page, dateKey) {
  return page.getByTestId(`day-${dateKey}`);
}

/** @param scope A page, or a locator such as a day. */
function getRow(scope, title) {
  return scope.getByTestId('event-row').filter({ hasText: title });
}

function getSheet(page) {
  return page.getByRole('dialog');
}

function getToast(page) {
  return page.getByTestId('toast').last();
}

module.exports = { getButton, getDay, getRow, getSheet, getToast };
