/** Runs the date tests under several host zones. No result may depend on the host's zone. */
const { execFileSync } = require('node:child_process');

const HOST_TIME_ZONES = ['America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
const DATE_TEST_PATTERN =
  'test/unit/(calendar|draft|events|recurrence|search|time|timeline|zones)/';

for (const timeZone of HOST_TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execFileSync(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      '--reporters=summary',
      '--testPathPattern',
      DATE_TEST_PATTERN,
    ],
    {
      env: { ...process.env, TZ: timeZone },
      stdio: 'inherit',
    },
  );
}
