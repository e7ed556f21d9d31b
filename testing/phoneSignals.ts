/** Takes from Node's signals what React Native's lack, for the tests of one file. */
export function withPhoneSignals() {
  const { prototype } = AbortSignal;
  const { throwIfAborted, reason } = Object.getOwnPropertyDescriptors(prototype);
  const absent = { value: undefined, configurable: true };
  beforeAll(() => void Object.defineProperties(prototype, { throwIfAborted: absent, reason: absent }));
  afterAll(() => void Object.defineProperties(prototype, { throwIfAborted, reason }));
}
