const path = require('node:path');

const esbuild = require('esbuild');

const { PHONE_CONTEXT_OPTIONS } = require('../../test/browser/support/browserOptions');
const { DEFAULT_NOW } = require('../../test/browser/support/openApp');

const outfile = path.join(__dirname, '../../node_modules/.cache/createSampleScenario.cjs');

// Node cannot load the app's modules directly, because their imports have no file extensions.
esbuild.buildSync({
  entryPoints: [path.join(__dirname, '../../dev/createSampleScenario.js')],
  bundle: true,
  platform: 'node',
  outfile,
});

/** The dev entry's sample fortnight around `DEFAULT_NOW`. */
module.exports = require(outfile).default(
  Date.parse(DEFAULT_NOW),
  PHONE_CONTEXT_OPTIONS.timezoneId,
);
