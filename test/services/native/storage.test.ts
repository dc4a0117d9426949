import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createStorage } from '@/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => clearAllMockStorages());

test('a later instance reads the stored values, and null for a missing key', async () => {
  await createStorage().setMany({ settings: '{}' });
  const { getMany } = createStorage();

  expect(await getMany(['settings', 'favorites'])).toEqual({ settings: '{}', favorites: null });
});

test('removed keys are no longer listed', async () => {
  const { setMany, removeMany, getAllKeys } = createStorage();
  await setMany({ settings: '{}', favorites: '[]' });

  await removeMany(['favorites']);

  expect(await getAllKeys()).toEqual(['settings']);
});
