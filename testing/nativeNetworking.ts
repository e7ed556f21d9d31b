import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);
const emit = (name: string, ...args: unknown[]) => events.emit(name, args);
let lastId = 0;

/** The test sets `answer`, which returns null for a request that the server never answers. */
export const network = { answer: (_form: string): string | null => null, open: new Set<number>() };

function complete(id: number, error: string | null, isTimeout?: boolean) {
  if (network.open.delete(id)) emit('didCompleteNetworkResponse', id, error, isTimeout);
}

/**
 * The native side of React Native's XMLHttpRequest. On Android a time-out is OkHttp's `callTimeout`
 * (NetworkingModule.kt), whose exception NetworkEventUtil.kt does not flag as one. Zero means none.
 */
export const nativeNetworking = {
  addListener(name: string, listener: (args: unknown[]) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  abortRequest: (id: number) => void network.open.delete(id),
  sendRequest(...args: unknown[]) {
    const [, , url, , form, , , timeoutMs, onCreated] = args;
    const id = ++lastId;
    network.open.add(id);
    (onCreated as (id: number) => void)(id);
    if (timeoutMs) setTimeout(() => complete(id, 'timeout', Platform.OS === 'ios'), Number(timeoutMs));
    const body = network.answer(String(form));
    if (body === null) return;
    setTimeout(() => {
      emit('didReceiveNetworkResponse', id, 200, {}, url);
      emit('didReceiveNetworkIncrementalData', id, body, body.length, body.length);
      complete(id, null);
    });
  },
};
