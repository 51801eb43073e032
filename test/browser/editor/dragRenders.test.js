const { expect, test } = require('@playwright/test');

const { getCenter, startTouch } = require('../support/touch');
const { getSlider, getTitleInput, openNewEvent } = require('./editorDriver');

/**
 * Runs in the page, and receives React's commits as its developer tools do. React keeps the fiber
 * of an element for as long as nothing below that element renders.
 */
function installCommitLog() {
  function findTimelineFiber(fiber) {
    if (fiber === null || fiber.memoizedProps?.['data-testid'] === 'timeline-list') {
      return fiber;
    }
    return findTimelineFiber(fiber.child) ?? findTimelineFiber(fiber.sibling);
  }

  const performedWorkFlag = 1;
  let previousFiber;
  globalThis.commitLog = [];
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId, root) {
      // React also reports a state update that it discarded without rendering anything.
      if ((root.current.subtreeFlags & performedWorkFlag) === 0) {
        return;
      }
      const fiber = findTimelineFiber(root.current);
      globalThis.commitLog.push({ hasTimelineRendered: fiber === null || fiber !== previousFiber });
      previousFiber = fiber;
    },
  };
}

for (const [sliderName, handleId, distance, expectedText] of [
  ['Duration', 'duration-handle', 58, '1 h 30 min'],
  ['Start time', 'start-handle', 30, '11:30'],
]) {
  test(`a drag of "${sliderName}" commits once per step and leaves the Timeline alone`, async ({
    page,
  }) => {
    const stepCount = 6;
    await page.addInitScript(installCommitLog);
    await openNewEvent(page);
    // The first edit of any kind arms the discard guard, which makes the navigator commit.
    await getTitleInput(page).fill('Vet');
    const touch = await startTouch(page, await getCenter(page.getByTestId(handleId)));
    await page.evaluate(() => globalThis.commitLog.splice(0));
    await touch.moveBy(distance, 0, 5 * stepCount);
    await touch.release();
    await expect(getSlider(page, sliderName)).toHaveAttribute('aria-valuetext', expectedText);

    const commits = await page.evaluate(() => globalThis.commitLog);
    expect(commits.length).toBeGreaterThan(0);
    expect(commits.length).toBeLessThanOrEqual(stepCount);
    expect(commits.filter((commit) => commit.hasTimelineRendered)).toEqual([]);
  });
}
