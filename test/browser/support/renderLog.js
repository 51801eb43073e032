/** Records React's commits through the hook that React offers to its developer tools. */

/** Runs in the page. */
function installRenderLog() {
  const PERFORMED_WORK_FLAG = 1;
  const TRACKED_ID_PATTERN = /^(day-|event-row$|timeline-)/;
  const log = { commitCount: 0, emptyCommitCount: 0, renderCount: 0, rendered: [], root: null };

  /** A fiber whose children are its alternate's was skipped, along with its whole subtree. */
  function visitFiber(fiber, trackedAncestors) {
    const hostId = fiber.memoizedProps?.['data-testid'];
    const ancestors = TRACKED_ID_PATTERN.test(hostId)
      ? [...trackedAncestors, fiber.stateNode]
      : trackedAncestors;
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      log.renderCount += 1;
      log.rendered.push(...ancestors);
    }
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child, ancestors);
      }
    }
  }

  globalThis.renderLog = log;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(rendererId, root) {
      const { renderCount } = log;
      log.root = root;
      visitFiber(root.current, []);
      log[log.renderCount > renderCount ? 'commitCount' : 'emptyCommitCount'] += 1;
    },
  };
}

/** Call it before `openApp`. */
function enableRenderLog(page) {
  return page.addInitScript(installRenderLog);
}

/**
 * Runs `action` and returns `commitCount`, `emptyCommitCount` for the further commits that rendered
 * nothing, and in `renderedIds` the test id of each day, row and Timeline part that rendered.
 */
async function recordRenders(page, action) {
  await page.evaluate(() => {
    Object.assign(globalThis.renderLog, { commitCount: 0, emptyCommitCount: 0, rendered: [] });
  });
  await action();
  return page.evaluate(() => ({
    commitCount: globalThis.renderLog.commitCount,
    emptyCommitCount: globalThis.renderLog.emptyCommitCount,
    renderedIds: [...new Set(globalThis.renderLog.rendered)].map(
      (element) => element.dataset.testid,
    ),
  }));
}

/** Returns the number of queries in the app's query cache. */
function countCachedQueries(page) {
  return page.evaluate(() => {
    let fiber = globalThis.renderLog.root.current;
    while (!fiber.memoizedProps?.client) {
      fiber = fiber.child;
    }
    return fiber.memoizedProps.client.getQueryCache().getAll().length;
  });
}

module.exports = { countCachedQueries, enableRenderLog, recordRenders };
