import createCoalescedTask from '../../util/createCoalescedTask';

beforeEach(() => jest.useFakeTimers());

async function requestRepeatedly(coalesced, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
    coalesced.request();
    await jest.advanceTimersByTimeAsync(10);
  }
}

test('runs four times during a second of 100 requests', async () => {
  const task = jest.fn();
  await requestRepeatedly(createCoalescedTask(task, 250), 1000);
  expect(task).toHaveBeenCalledTimes(4);
});

test('runs once more for the requests that arrive during a slow run', async () => {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  await requestRepeatedly(createCoalescedTask(task, 250), 1000);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('does not run after cancel', async () => {
  const task = jest.fn();
  const coalesced = createCoalescedTask(task, 250);
  coalesced.request();
  coalesced.cancel();
  await jest.runAllTimersAsync();
  expect(task).not.toHaveBeenCalled();
});
