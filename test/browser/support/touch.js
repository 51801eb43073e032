/** Real touch input through the DevTools protocol. A tap is Playwright's own `locator.tap()`. */

const DRAG_STEP_COUNT = 12;
const REST_FRAME_COUNT = 8;

/** Waits until `locator` is still and receives touches, then returns its centre. */
async function getCenter(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Puts a finger down on each of `points`. Returns `moveBy(dx, dy)` and `release()`. */
async function startTouch(page, ...points) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let fingers = [];
  for (const point of points) {
    fingers = [...fingers, { ...point, id: fingers.length }];
    await dispatch('touchStart', fingers);
  }

  return {
    async moveBy(dx, dy = 0, stepCount = DRAG_STEP_COUNT) {
      for (let step = 0; step < stepCount; step += 1) {
        fingers = fingers.map(({ x, y, id }) => ({
          x: x + dx / stepCount,
          y: y + dy / stepCount,
          id,
        }));
        await dispatch('touchMove', fingers);
        await waitForFrame(page);
      }
    },
    async release() {
      await dispatch('touchEnd', []);
      await session.detach();
    },
  };
}

async function drag(locator, dx, dy = 0) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await touch.moveBy(dx, dy);
  // A release in motion starts a fling, during which Chromium ignores the next tap.
  await touch.moveBy(0, 0, REST_FRAME_COUNT);
  await touch.release();
}

/** Holds a finger on `locator` until `resultLocator` is visible. */
async function longPress(locator, resultLocator) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await resultLocator.waitFor();
  await touch.release();
}

module.exports = { drag, getCenter, longPress, startTouch, waitForFrame };
