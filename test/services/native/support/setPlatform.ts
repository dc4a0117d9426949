import { Platform } from 'react-native';

export function setPlatform(os, version = os === 'ios' ? '18.0' : 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
