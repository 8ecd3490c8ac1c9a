const values = new Map();

/** The native half of expo-secure-store. Its JavaScript half, which checks keys, stays real. */
export const keychain = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(async (key) => values.get(key) ?? null),
  setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
  deleteValueWithKeyAsync: async (key) => values.delete(key),
};
