import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { MmkvKeyValueStore } from './mmkv-key-value-store';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));

/** As in MMKV, `clearAll` removes the keys but leaves the written bytes in the file. */
function createFile() {
  const values = new Map();
  const writtenValues = [];
  return {
    writtenValues,
    getString: (key) => values.get(key),
    getNumber: (key) => values.get(key),
    set: (key, value) => writtenValues.push(values.set(key, value).get(key)),
    remove: (key) => values.delete(key),
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    trim: jest.fn(),
  };
}

function createDisk() {
  const files = new Map();
  createMMKV.mockImplementation(({ id }) => files.set(id, files.get(id) ?? createFile()).get(id));
  existsMMKV.mockImplementation((id) => files.has(id));
  deleteMMKV.mockImplementation((id) => files.delete(id));
  return files;
}

function eraseBetweenWrites() {
  const store = new MmkvKeyValueStore();
  store.setString('old', 'old value');
  store.eraseAll();
  store.setString('new', 'new value');
}

test('opens the journal with error recovery and without an encryption key', () => {
  createDisk();

  new MmkvKeyValueStore().getAllKeys();

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'journal-0',
    recoveryStrategy: 'recover-on-error',
  });
});

test('keeps only the values written after an erase across a relaunch', () => {
  createDisk();
  eraseBetweenWrites();

  expect(new MmkvKeyValueStore().getAllKeys()).toEqual(['new']);
});

test('deletes the erased bytes at the next launch', () => {
  const files = createDisk();
  eraseBetweenWrites();

  new MmkvKeyValueStore().getAllKeys();

  expect([...files.values()].flatMap((file) => file.writtenValues)).not.toContain('old value');
});

test('does not free an instance that is still referenced', () => {
  createDisk();

  eraseBetweenWrites();

  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('throws if MMKV fails to remove a key', () => {
  const files = createDisk();
  const store = new MmkvKeyValueStore();
  store.setString('settings', '{}');
  files.get('journal-0').remove = () => false;

  expect(() => store.removeKey('settings')).toThrow('MMKV failed to remove key "settings"');
});

test('opens the journal again after a failed attempt', () => {
  createDisk();
  createMMKV.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  const store = new MmkvKeyValueStore();

  expect(() => store.getAllKeys()).toThrow('Failed to create MMKV instance!');
  expect(store.getAllKeys()).toEqual([]);
});
