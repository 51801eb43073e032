const { PHONE_CONTEXT_OPTIONS } = require('../../test/browser/support/browserOptions');
const { openApp } = require('../../test/browser/support/openApp');
const sampleScenario = require('./sampleScenario');

/**
 * @typedef {object} State
 * @property {object} [scenario] Merged over the sample scenario.
 * @property {Record<string, unknown>} [controls] The argument of each `devControls` function that
 *   is called before the first render.
 * @property {(page: import('@playwright/test').Page) => Promise<unknown>} [prepare]
 */

/** A small phone, a current phone and a tablet, by width. */
const DEVICES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  820: { height: 1180, insets: { top: 24, bottom: 20 } },
};

const ACTION_TIMEOUT_MS = 10_000;

/** Runs in the page. */
function installStartupControls(argumentsByName) {
  let devControls;
  Object.defineProperty(globalThis, 'devControls', {
    get: () => devControls,
    set(controls) {
      devControls = controls;
      Object.entries(argumentsByName).forEach(([name, argument]) => controls[name](argument));
    },
  });
}

/** Runs in the page. Gives up after `MAX_FRAME_COUNT`, because a loading bar never stops. */
async function waitForAnimations() {
  const IDLE_FRAME_COUNT = 15;
  const MAX_FRAME_COUNT = 120;
  let idleFrameCount = 0;
  const resetCount = () => (idleFrameCount = 0);
  new MutationObserver(resetCount).observe(document, { subtree: true, attributes: true });
  document.addEventListener('scroll', resetCount, true);
  for (let frame = 0; frame < MAX_FRAME_COUNT && idleFrameCount < IDLE_FRAME_COUNT; frame += 1) {
    await new Promise(requestAnimationFrame);
    const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
    idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
  }
}

/**
 * Opens a new page in `state` and writes its screenshot to `outputPath`.
 *
 * @param {State} state
 */
async function captureState(browser, state, { theme, width, scale, outputPath }) {
  const { height, insets } = DEVICES[width];
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    viewport: { width, height },
    deviceScaleFactor: scale,
  });
  try {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(installStartupControls, state.controls ?? {});
    const settings = { theme, ...state.scenario?.settings };
    await openApp(page, { ...sampleScenario, ...state.scenario, settings });
    await state.prepare?.(page);
    await page.evaluate(waitForAnimations);
    await page.screenshot({ path: outputPath });
  } finally {
    await page.close();
  }
}

module.exports = { captureState, DEVICES };
