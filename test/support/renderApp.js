import { act, render } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import App from '../../App';
import createFakeServices from '../../dev/createFakeServices';
import { useRowExpansionStore } from '../../store/rowExpansionStore';
import { resetTimeline } from '../../store/timelineStore';

/** Monday 11 January 2027, 10:35 in Berlin. */
const DEFAULT_NOW = '2027-01-11T09:35:00Z';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Each step lets one round of promises, query notifications and list layout finish. */
const SETTLE_STEP_COUNT = 8;
const SETTLE_STEP_MS = 20;

let appStateListeners = new Set();

export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Advances the fake timers inside `act`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake timers until loads and the renders that follow them have finished. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

/** @param {'active' | 'background'} state */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await settleApp();
}

function mockAppState() {
  appStateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  };
}

/**
 * Renders the whole app on the fake services and fake timers, on a phone in Berlin.
 *
 * @param {object} [scenario] As `devScenario`.
 * @param {object} [options.window] Overrides such as `{ width: 320, fontScale: 2 }`.
 * @param {(services: object) => void} [options.configureServices] Runs before the first render.
 * @param {(controls: object) => void} [options.configureControls] Runs before the first render.
 */
export default async function renderApp(scenario = {}, options = {}) {
  const {
    now = DEFAULT_NOW,
    window,
    storage = createMemoryStorage(),
    configureServices,
    configureControls,
  } = options;
  jest.useFakeTimers({ now: Date.parse(now) });
  mockAppState();
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...window } });
  resetTimeline();
  useRowExpansionStore.setState(useRowExpansionStore.getInitialState());

  const deviceLocale = { timeZone: 'Europe/Berlin', ...scenario.deviceLocale };
  const { services, controls } = createFakeServices({ ...scenario, deviceLocale }, storage);
  configureServices?.(services);
  configureControls?.(controls);
  render(<App services={services} />);
  await settleApp();
  return { services, controls };
}
