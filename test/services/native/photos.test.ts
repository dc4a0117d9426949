import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid } from 'react-native';
import { photos } from '@/services/native/photos';
import { setPlatform } from './support/setPlatform';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const URI = 'file:///cache/files/card.png';
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
const { saveImage } = photos;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', '18.0'],
  ['android', 29],
])('%s %s saves without the storage permission', async (os, version) => {
  setPlatform(os, version);

  expect(await saveImage(URI)).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, { type: 'photo' });
  expect(requestPermission).not.toHaveBeenCalled();
});

test('Android 9 saves after the storage permission is granted', async () => {
  setPlatform('android', 28);
  requestPermission.mockResolvedValueOnce('granted');

  expect(await saveImage(URI)).toBe('saved');
  expect(requestPermission).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
});

test.each(['denied', 'never_ask_again'])(
  'Android 9 saves nothing after the answer %s',
  async answer => {
    setPlatform('android', 28);
    requestPermission.mockResolvedValueOnce(answer);

    expect(await saveImage(URI)).toBe('denied');
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  },
);

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'the iOS error %s is reported as denied',
  async code => {
    setPlatform('ios');
    CameraRoll.saveAsset.mockRejectedValueOnce(Object.assign(new Error('No access'), { code }));

    expect(await saveImage(URI)).toBe('denied');
  },
);

test('any other error rejects', async () => {
  setPlatform('ios');
  CameraRoll.saveAsset.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE' });

  await expect(saveImage(URI)).rejects.toEqual({ code: 'E_UNABLE_TO_SAVE' });
});
