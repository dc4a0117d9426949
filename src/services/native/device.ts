import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, AppState, BackHandler } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import uuid from 'react-native-uuid';
import type { DeviceService } from '../types';

export const device: DeviceService = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),

  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),

  // The compression pacer must also vibrate in silent mode.
  triggerHaptic: () => HapticFeedback.trigger('impactHeavy', { ignoreAndroidSystemSettings: true }),

  subscribeToLifecycle(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener('foreground');
      } else if (state === 'background') {
        listener('background');
      }
    });
    return () => subscription.remove();
  },

  subscribeToBackPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  createUuid: () => uuid.v4(),
};
