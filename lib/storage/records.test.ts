import { z } from 'zod';

import { createMemoryStore, type KeyValueStore } from './keyValue';
import { createRecords, ReadFailure } from './records';

const key = (name: string) => ({ name, schema: z.object({ name: z.string() }) });
const refuse = () => Promise.reject(new Error('Storage is not available'));

function setUp(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial));
  const working = createMemoryStore(values);
  const kv: KeyValueStore = { ...working };
  return { values, kv, mend: () => Object.assign(kv, working), records: createRecords(kv) };
}

test('calls take effect in the order they are made, however slow the first is', async () => {
  const { kv, values, records } = setUp();
  const delays = [20, 0];
  kv.setItem = (key, value) =>
    new Promise((done) => setTimeout(() => done(void values.set(key, value)), delays.shift()));
  void records.write(key('a'), { name: 'first' });
  void records.write(key('a'), { name: 'second' });
  expect(await records.read(key('a'))).toEqual({ name: 'second' });
});

test.each([
  ['cut short', '{"format":1,"val'],
  ['of the wrong shape', '{"format":1,"value":{"name":7}}'],
  ['from a newer version', '{"format":2,"value":{"name":"Moab"}}'],
])('a record %s is reported until dismissed, and survives a write', async (_, text) => {
  const { kv, values, records } = setUp({ a: text, b: '{"format":1,"value":{"name":"Aspen"}}' });
  expect(await records.read(key('a'))).toBeUndefined();
  expect(await records.read(key('b'))).toEqual({ name: 'Aspen' });
  expect(records.store.getState().unreadableKeys).toEqual(['a']);

  await records.write(key('a'), { name: 'new' });
  expect([...values.values()]).toContain(text);

  const relaunched = createRecords(kv);
  await relaunched.recallUnreadable();
  expect(relaunched.store.getState().unreadableKeys).toEqual(['a']);
});

test('a dismissed report stays away, though the record is still damaged', async () => {
  const { kv, records } = setUp({ a: '{' });
  await records.read(key('a'));
  await records.dismissUnreadable();
  const relaunched = createRecords(kv);
  await relaunched.read(key('a'));
  await relaunched.recallUnreadable();
  expect([records, relaunched].map(({ store }) => store.getState().unreadableKeys)).toEqual([[], []]);
});

test('erasing every key also withdraws the report', async () => {
  const { values, records } = setUp({ a: '{' });
  await records.read(key('a'));
  await records.removeAllBut('settings');
  expect([values.size, records.store.getState().unreadableKeys]).toEqual([0, []]);
});

test('a failed read rejects, and the record cannot be replaced until it has been read', async () => {
  const text = '{"format":1,"value":{"name":"Moab"}}';
  const { kv, values, mend, records } = setUp({ a: text });
  kv.getItem = refuse;
  await expect(records.read(key('a'))).rejects.toThrow(ReadFailure);
  mend();
  await expect(records.write(key('a'), { name: 'blind' })).rejects.toThrow(ReadFailure);
  await records.retryUnsaved();
  expect([...values]).toEqual([['a', text]]);
  expect(records.store.getState()).toEqual({ unsavedKeys: [], unreadableKeys: [] });

  expect(await records.read(key('a'))).toEqual({ name: 'Moab' });
  await records.write(key('a'), { name: 'Aspen' });
  expect(values.get('a')).toContain('Aspen');
});

test('a damaged record that could not be copied is set aside before it is replaced', async () => {
  const { kv, values, mend, records } = setUp({ a: '{' });
  kv.setItem = refuse;
  expect(await records.read(key('a'))).toBeUndefined();
  mend();
  await records.write(key('a'), { name: 'new' });
  expect(values.get('setAside:a:1')).toBe('{');
});

test('a failed `tryWrite` leaves nothing to retry', async () => {
  const { kv, values, mend, records } = setUp();
  kv.setItem = refuse;
  await expect(records.tryWrite(key('a'), { name: 'Moab' })).rejects.toThrow();
  mend();
  await records.retryUnsaved();
  expect([values.size, await records.read(key('a'))]).toEqual([0, undefined]);
});

test('a record never reaches the device before one that it depends on', async () => {
  const { kv, values, mend, records } = setUp();
  const whole = { ...key('whole'), dependsOn: ['part/'] };
  kv.setItem = async (name, text) => (name === 'part/1' ? refuse() : void values.set(name, text));
  await expect(records.write(key('part/1'), { name: 'route' })).rejects.toThrow();
  await expect(records.write(whole, { name: 'first' })).rejects.toThrow();
  await records.retryUnsaved();
  expect(values.size).toBe(0);
  mend();
  await records.write(whole, { name: 'second' });
  expect([[...values.keys()], records.store.getState().unsavedKeys]).toEqual([['part/1', 'whole'], []]);
});

test('a failed write is reported, still reads back, and is saved by a retry', async () => {
  const { kv, mend, records } = setUp();
  kv.setItem = refuse;
  await expect(records.write(key('a'), { name: 'Moab' })).rejects.toThrow();
  expect(records.store.getState().unsavedKeys).toEqual(['a']);
  expect(await records.read(key('a'))).toEqual({ name: 'Moab' });
  mend();
  await records.retryUnsaved();
  expect(records.store.getState().unsavedKeys).toEqual([]);
  expect(await createRecords(kv).read(key('a'))).toEqual({ name: 'Moab' });
});

test('a retry does not bring back what was removed', async () => {
  const { kv, mend, records } = setUp();
  kv.setItem = refuse;
  await expect(records.write(key('a'), { name: 'Moab' })).rejects.toThrow();
  mend();
  await records.remove('a');
  await records.retryUnsaved();
  expect(await records.keys('')).toEqual([]);
});

test('a value that Android could not read back is refused', async () => {
  const { values, records } = setUp();
  await expect(records.write(key('a'), { name: '滝'.repeat(700_000) })).rejects.toThrow('too large');
  expect(values.size).toBe(0);
});

test.each([
  [1, 'Moab'],
  [2, { title: 'Moab' }],
  [3, { name: 'Moab' }],
])('a record of format %i takes just the migrations that follow it', async (format, value) => {
  const migrations = [(title) => ({ title }), ({ title }) => ({ name: title })];
  const { values, records } = setUp({ a: JSON.stringify({ format, value }) });
  expect(await records.read({ ...key('a'), migrations })).toEqual({ name: 'Moab' });
  await records.write({ ...key('a'), migrations }, { name: 'Aspen' });
  expect(values.get('a')).toBe('{"format":3,"value":{"name":"Aspen"}}');
});
