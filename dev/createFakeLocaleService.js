/** An en-GB phone in the runtime's zone. */
export default function createFakeLocaleService({ uses24hourClock = true, deviceLocale }) {
  let overrides = deviceLocale;
  return {
    service: {
      getDeviceLocale: () => ({
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        uses24hourClock,
        isMonthFirst: false,
        weekStart: 1,
        ...overrides,
      }),
    },
    controls: {
      setDeviceLocale(changes) {
        overrides = { ...overrides, ...changes };
      },
    },
  };
}
