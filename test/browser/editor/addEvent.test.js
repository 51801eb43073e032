const { expect, test } = require('@playwright/test');

const { getButton, getDay, getRow, getToast } = require('../support/locators');
const { listStoredEvents } = require('../support/openApp');
const { getCenter } = require('../support/touch');
const {
  dragUntil,
  getSlider,
  getTitleInput,
  openNewEvent,
  saveAndWait,
  tapInSheet,
  THURSDAY,
} = require('./editorDriver');

test('a hold on a day, two taps and a drag add an event', async ({ page }) => {
  await openNewEvent(page);
  await expect(getTitleInput(page)).toBeFocused();
  await page.keyboard.type('Dentist');
  await page.getByTestId('hour-14').tap();
  await page.getByTestId('minute-30').tap();
  await dragUntil(page.getByTestId('duration-handle'), -1, getSlider(page, 'Duration'), '45 min');
  await saveAndWait(page);

  await expect(getRow(getDay(page, THURSDAY), 'Dentist')).toContainText('14:30');
  await expect(getToast(page)).toHaveText('Event saved');
  expect(await listStoredEvents(page)).toMatchObject([
    {
      title: 'Dentist',
      startDate: '2027-01-14T13:30:00.000Z',
      endDate: '2027-01-14T14:15:00.000Z',
    },
  ]);
});

test('Save is disabled while the title is blank', async ({ page }) => {
  await openNewEvent(page);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getTitleInput(page).fill('   ');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getTitleInput(page).fill('Vet');
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('a title or place over its limit disables Save and says why', async ({ page }) => {
  await openNewEvent(page);
  await getTitleInput(page).fill('a'.repeat(201));
  await expect(
    page.getByText('A title can have up to 200 characters. This one has 201.'),
  ).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getTitleInput(page).fill('a'.repeat(200));
  await expect(getButton(page, 'Save')).toBeEnabled();
  await page.getByRole('textbox', { name: 'Location' }).fill('a'.repeat(501));
  await expect(
    page.getByText('A place can have up to 500 characters. This one has 501.'),
  ).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('the date chip moves the event and keeps its time and duration', async ({ page }) => {
  await openNewEvent(page);
  await getTitleInput(page).fill('Vet');
  await getButton(page, 'Date, Thu 14 Jan').tap();
  await tapInSheet(page, page.getByTestId('month-day-2027-01-22'));
  await saveAndWait(page);
  expect(await listStoredEvents(page)).toMatchObject([
    { startDate: '2027-01-22T10:00:00.000Z', endDate: '2027-01-22T11:00:00.000Z' },
  ]);
});

test('a three-day trip is one all-day event', async ({ page }) => {
  await openNewEvent(page);
  await getTitleInput(page).fill('Lisbon');
  await page.getByRole('switch', { name: 'All day' }).tap();
  await page.getByRole('button', { name: /^Ends/ }).tap();
  await tapInSheet(page, page.getByTestId('month-day-2027-01-16'));
  await expect(page.getByText('3 days')).toBeVisible();
  await saveAndWait(page);

  await expect(getRow(getDay(page, '2027-01-16'), 'Lisbon')).toContainText('Day 3 of 3');
  expect(await listStoredEvents(page)).toMatchObject([
    { allDay: true, startDate: THURSDAY, endDate: '2027-01-17' },
  ]);
});

test('a weekly class repeats until its end date', async ({ page }) => {
  await openNewEvent(page);
  await getTitleInput(page).fill('Pottery');
  await page.getByRole('button', { name: /^Repeat/ }).tap();
  await tapInSheet(page, page.getByRole('radio', { name: 'Weekly' }));
  await page.getByRole('button', { name: /^Until/ }).tap();
  await tapInSheet(page, page.getByTestId('month-day-2027-01-28'));
  await saveAndWait(page);

  expect((await listStoredEvents(page)).map((event) => event.startDate)).toEqual([
    '2027-01-14T10:00:00.000Z',
    '2027-01-21T10:00:00.000Z',
    '2027-01-28T10:00:00.000Z',
  ]);
});

test('on a small phone the first tap on the dial closes the keyboard and counts', async ({
  page,
}) => {
  const smallPhone = { width: 375, height: 667 };
  const keyboardHeight = 260;
  await page.setViewportSize(smallPhone);
  await openNewEvent(page);
  await page.setViewportSize({ ...smallPhone, height: smallPhone.height - keyboardHeight });
  await page.keyboard.type('Dentist');
  await expect(getTitleInput(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });

  const dial = page.getByRole('slider', { name: /^Start (hour|minute)$/ });
  const hourCenter = await getCenter(page.getByTestId('hour-14'));
  const dialBox = await dial.boundingBox();
  await page.touchscreen.tap(hourCenter.x, hourCenter.y);
  await expect(getTitleInput(page)).not.toBeFocused();
  await page.setViewportSize(smallPhone);
  await expect(dial).toHaveAttribute('aria-valuetext', '14:00');
  expect(await dial.boundingBox()).toEqual(dialBox);

  await page.getByTestId('minute-30').tap();
  await saveAndWait(page);
  expect((await listStoredEvents(page))[0].startDate).toBe('2027-01-14T13:30:00.000Z');
});
