const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../../../dev/dist');
const ORIGIN = 'http://localhost';

/** Monday 11 January 2027, 10:35 in Berlin. */
const DEFAULT_NOW = '2027-01-11T09:35:00Z';

/** Answers the page's requests from `directory`, so that no server has to run. */
async function routeToDirectory(page, directory) {
  await page.route(`${ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(directory, file) }).catch(() => route.abort());
  });
}

/** Runs in the page. Shifts `Date` alone, so that timers and animations keep their real speed. */
function installScenario({ scenarioJson, nowMs }) {
  globalThis.devScenario = JSON.parse(scenarioJson);
  const RealDate = Date;
  const offsetMs = nowMs - RealDate.now();
  globalThis.Date = class extends RealDate {
    constructor(...parameters) {
      super(...(parameters.length > 0 ? parameters : [RealDate.now() + offsetMs]));
    }

    static now() {
      return RealDate.now() + offsetMs;
    }
  };
}

/** Opens the dev export with `scenario` as `devScenario`, and the clock running from `now`. */
async function openApp(
  page,
  scenario = {},
  { now = DEFAULT_NOW, directory = EXPORT_DIRECTORY } = {},
) {
  await routeToDirectory(page, directory);
  await page.addInitScript(installScenario, {
    scenarioJson: JSON.stringify(scenario),
    nowMs: Date.parse(now),
  });
  await page.goto(ORIGIN);
  await page.getByRole('button').first().waitFor();
}

/** Calls `devControls[name](...parameters)` in the page. */
function callControl(page, name, ...parameters) {
  return page.evaluate(
    ([key, values]) => globalThis.devControls[key](...values),
    [name, parameters],
  );
}

/** Returns the fake store's occurrences in 2027, unless another range is given. */
function listStoredEvents(page, startIso = '2027-01-01T00:00Z', endIso = '2028-01-01T00:00Z') {
  return callControl(page, 'listEvents', startIso, endIso);
}

module.exports = { callControl, DEFAULT_NOW, listStoredEvents, openApp };
