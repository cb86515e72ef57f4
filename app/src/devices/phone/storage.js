import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Before Android 12, SQLite takes at most 999 values in a statement. A full buffer has more keys.
const KEYS_PER_CALL = 500;

// Unlike the library's default export, a named store is SQLite on iOS too, with transactions.
const store = createAsyncStorage('lanterne');

const inBatches = (keys, call) =>
  Promise.all(
    Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
      call(keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL)),
    ),
  );

export const storage = {
  get: key => store.getItem(key),
  async getMany(keys) {
    const found = Object.assign({}, ...(await inBatches(keys, batch => store.getMany(batch))));
    return Object.fromEntries(keys.map(key => [key, found[key] ?? null]));
  },
  set: (key, text) => store.setItem(key, text),
  setMany: entries => store.setMany(entries),
  async removeMany(keys) {
    await inBatches(keys, batch => store.removeMany(batch));
  },
  keys: () => store.getAllKeys(),
};
