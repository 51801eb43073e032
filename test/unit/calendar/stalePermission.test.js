import { createHarness } from '../../support/native/calendarHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a request on iOS whose answer the status does not show yet. */
async function startRequest(permissionResponse) {
  const harness = createHarness('iOS', [], { permission: 'undetermined', permissionResponse });
  harness.controls.setStatusStale(true);
  const statusPromise = harness.store.requestPermission();
  await jest.advanceTimersToNextTimerAsync();
  return { ...harness, statusPromise };
}

test.each(['granted', 'denied'])('waits for the status to show %s', async (response) => {
  const { controls, statusPromise } = await startRequest(response);
  controls.setStatusStale(false);
  await jest.runAllTimersAsync();
  expect(await statusPromise).toBe(response);
});

test('assumes a grant while the status stays undetermined, until a denial shows', async () => {
  const { store, controls, statusPromise } = await startRequest('denied');
  await jest.runAllTimersAsync();
  expect(await statusPromise).toBe('granted');
  controls.setStatusStale(false);
  expect(await store.getPermission()).toBe('denied');
});

test('keeps a grant when the status reads undetermined again', async () => {
  const { store, controls } = createHarness('iOS', [], { permission: 'undetermined' });
  await store.requestPermission();
  controls.setStatusStale(true);
  expect(await store.getPermission()).toBe('granted');
  await expect(store.listCalendars()).rejects.toMatchObject({ code: 'failed' });
});
