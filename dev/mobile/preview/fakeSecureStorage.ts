import type { SecureStorage } from '@farhop/mobile/src/lib/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'secure.';

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
