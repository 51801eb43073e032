/** What both native doubles share: permission, the change event, a call log and failed calls. */
export default function createNativeRuntime({ permission = 'granted', permissionResponse }) {
  const listeners = new Set();
  const calls = [];
  let status = permission;
  let isStatusStale = false;
  let beforeCall = () => {};

  /** expo-calendar guards its calls with the same status that it reports. */
  const readStatus = () => (isStatusStale ? 'undetermined' : status);

  function emitChange() {
    [...listeners].forEach((listener) => listener());
  }

  /** Returns an async native function that is logged and needs permission. */
  function createCall(name, implementation) {
    return async (...args) => {
      const call = { name, args };
      calls.push(call);
      await beforeCall(call);
      if (readStatus() !== 'granted') {
        throw new Error(`${name} needs calendar permission`);
      }
      return implementation(...args);
    };
  }

  const permissionApi = {
    EntityTypes: { EVENT: 'event' },
    getCalendarPermissions: async () => ({ status: readStatus() }),
    async requestCalendarPermissions() {
      status = status === 'undetermined' ? (permissionResponse ?? 'granted') : status;
      return { status: readStatus() };
    },
  };

  function addListener(eventName, listener) {
    if (eventName === 'onStoreChange') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  }

  const controls = {
    calls,
    /** `hook(call)` runs before each native call; it can throw, wait or change the state. */
    setBeforeCall(hook) {
      beforeCall = hook;
    },
    /** While stale, the status reads as undetermined, as it can on iOS after the prompt. */
    setStatusStale(isStale) {
      isStatusStale = isStale;
    },
    setPermission(newStatus) {
      status = newStatus;
      emitChange();
    },
  };

  return { createCall, emitChange, addListener, permissionApi, controls };
}
