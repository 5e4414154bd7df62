/** Waits as a call to the native side does. */
export function crossBridge() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Lets every native call that is under way, and what it starts, finish. */
export async function settle() {
  for (let turn = 0; turn < 20; turn++) {
    await crossBridge();
  }
}

export function nativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

/** What NativeEventEmitter expects of a module. */
export const EMITTER = { addListener() {}, removeListeners() {} };
