/**
 * Captures the dev export's states in each theme and at each width.
 *
 *   npm run screenshots -- [--state <prefix>] [--theme <name>] [--width <points>] [--readme]
 *
 * Each filter can be repeated. `--readme` writes the README's images instead.
 */
const path = require('node:path');
const { parseArgs } = require('node:util');

const { chromium } = require('@playwright/test');

const { LAUNCH_OPTIONS } = require('../../test/browser/support/browserOptions');
const { captureState, DEVICES } = require('./captureState');

const STATES = {
  ...require('./timelineStates'),
  ...require('./editorStates'),
  ...require('./otherStates'),
};
const THEMES = ['beige', 'night', 'mint', 'slate'];
const WIDTHS = Object.keys(DEVICES);
const PAGE_COUNT = 2;
const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const README_IMAGES = {
  timeline: { stateName: 'timeline-busy', theme: 'beige' },
  peek: { stateName: 'timeline-expanded-row', theme: 'night' },
  editor: { stateName: 'editor-saved-event', theme: 'mint' },
  month: { stateName: 'sheet-month', theme: 'slate' },
  settings: { stateName: 'settings-top', theme: 'beige' },
};

function listReadmeCaptures() {
  return Object.entries(README_IMAGES).map(([name, image]) => ({
    ...image,
    width: 390,
    scale: 2,
    outputPath: path.join(PROJECT_DIRECTORY, `docs/images/${name}.png`),
  }));
}

/** Returns the `values` that start with one of `prefixes`, or all of them without `prefixes`. */
function filterByPrefix(values, prefixes = ['']) {
  const unmatched = prefixes.find((prefix) => !values.some((value) => value.startsWith(prefix)));
  if (unmatched !== undefined) {
    throw new Error(`"${unmatched}" matches none of: ${values.join(', ')}.`);
  }
  return values.filter((value) => prefixes.some((prefix) => value.startsWith(prefix)));
}

function listCaptures(filters) {
  return filterByPrefix(WIDTHS, filters.width).flatMap((width) =>
    filterByPrefix(THEMES, filters.theme).flatMap((theme) =>
      filterByPrefix(Object.keys(STATES), filters.state).map((stateName) => ({
        stateName,
        theme,
        width: Number(width),
        scale: 1,
        outputPath: path.join(PROJECT_DIRECTORY, `screenshots/${width}/${theme}/${stateName}.png`),
      })),
    ),
  );
}

/** Takes captures from `queue` until it is empty. A failed capture sets the exit code. */
async function processQueue(browser, queue) {
  while (queue.length > 0) {
    const capture = queue.shift();
    const relativePath = path.relative(PROJECT_DIRECTORY, capture.outputPath);
    try {
      await captureState(browser, STATES[capture.stateName], capture);
      console.log(relativePath);
    } catch (error) {
      console.error(`${relativePath} failed: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots() {
  const filterOption = { type: 'string', multiple: true };
  const { values } = parseArgs({
    options: {
      state: filterOption,
      theme: filterOption,
      width: filterOption,
      readme: { type: 'boolean' },
    },
  });
  const queue = values.readme ? listReadmeCaptures() : listCaptures(values);
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  await Promise.all(Array.from({ length: PAGE_COUNT }, () => processQueue(browser, queue)));
  await browser.close();
}

captureScreenshots();
