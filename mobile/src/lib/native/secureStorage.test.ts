import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(() => Promise.resolve('stored value')),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'afterFirstUnlock' };

it('stores items so that a locked iPhone can read them', async () => {
  await secureStorage.setItem('grant.1', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('grant.1', 'value', EXPECTED_OPTIONS);
});

it('reads items from the secure store', async () => {
  await expect(secureStorage.getItem('grant.1')).resolves.toBe('stored value');
});

it('deletes items from the secure store', async () => {
  await secureStorage.removeItem('grant.1');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('grant.1', EXPECTED_OPTIONS);
});
