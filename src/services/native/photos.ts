import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import type { PhotoLibrary } from '../types';

/** Android 10, from which an app adds images to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const IOS_DENIAL_CODES: unknown[] = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

export const photos: PhotoLibrary = {
  async saveImage(uri) {
    if (!(await requestStoragePermission())) {
      return 'denied';
    }
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (isDenialError(error)) {
        return 'denied';
      }
      throw error;
    }
  },
};

/** Resolves to true if the permission is granted or not needed. On iOS, `saveAsset` itself prompts. */
async function requestStoragePermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

function isDenialError(error: unknown): boolean {
  return error instanceof Object && 'code' in error && IOS_DENIAL_CODES.includes(error.code);
}
