/** What both native doubles share: permission, the change event, a call log and failed calls. */
export default function createNativeRuntime({ permission = 'granted', permissionResponse }) {
  const listeners = new Set();
  const calls = [];
  let status = permission;
  let beforeCall = () => {};

  function emitChange() {
    [...listeners].forEach((listener) => listener());
  }

  /** Returns an async native function that is logged and needs permission. */
  function createCall(name, implementation) {
    return async (...args) => {
      const call = { name, args };
      calls.push(call);
      await beforeCall(call);
      if (status !== 'granted') {
        throw new Error(`${name} needs calendar permission`);
      }
      return implementation(...args);
    };
  }

  const permissionApi = {
    EntityTypes: { EVENT: 'event' },
    getCalendarPermissions: async () => ({ status }),
    async requestCalendarPermissions() {
      status = status === 'undetermined' ? (permissionResponse ?? 'granted') : status;
      return { status };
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
    setPermission(newStatus) {
      status = newStatus;
      emitChange();
    },
  };

  return { createCall, emitChange, addListener, permissionApi, controls };
}
