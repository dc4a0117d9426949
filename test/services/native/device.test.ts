import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, AppState, BackHandler } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { device } from '@/services/native/device';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

const {
  getLanguageTags,
  setAppearance,
  setKeepAwake,
  triggerHaptic,
  subscribeToLifecycle,
  subscribeToBackPresses,
  createUuid,
} = device;

beforeEach(() => jest.clearAllMocks());

test('language tags keep the order of preference', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-GB' }]);

  expect(getLanguageTags()).toEqual(['zh-Hant-TW', 'en-GB']);
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the appearance %s sets the colour scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
});

test.each([
  [true, 1, 0],
  [false, 0, 1],
])(
  'setting keep-awake to %s calls only the matching function',
  (isEnabled, activationCount, deactivationCount) => {
    setKeepAwake(isEnabled);

    expect(activateKeepAwake).toHaveBeenCalledTimes(activationCount);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(deactivationCount);
  },
);

test('the haptic is heavy and ignores silent mode', () => {
  triggerHaptic();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactHeavy', {
    ignoreAndroidSystemSettings: true,
  });
});

test('the lifecycle reports background and foreground and ignores the inactive state', () => {
  const listener = jest.fn();
  subscribeToLifecycle(listener);

  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test('a Back press calls the listener and is consumed', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  subscribeToBackPresses(listener);

  const [, pressBack] = addEventListener.mock.lastCall;

  expect(pressBack()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an id is a version 4 UUID', () => {
  expect(createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
