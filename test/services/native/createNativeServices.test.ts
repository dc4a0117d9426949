const NATIVE_MODULE_NAMES = [
  'ReactNativeKCKeepAwake',
  'RNAsyncStorage',
  'RNCCameraRoll',
  'RNCCameraRollPermission',
  'RNCNetInfo',
  'RNDocumentPicker',
  'RNFSManager',
  'RNHapticFeedback',
  'RNLocalize',
  'RNShare',
  'RNViewShot',
  'WidgetSnapshot',
];

/** Loads the real JavaScript of every library for `os`, above mocks of their native modules. */
function loadServices(os) {
  jest.resetModules();
  require('./support/setPlatform').setPlatform(os);
  const { NativeModules } = require('react-native');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getConstants: () => ({}),
    getLocales: () => [{ languageTag: 'en-GB' }],
  };
  for (const name of NATIVE_MODULE_NAMES) {
    NativeModules[name] = nativeModule;
  }
  NativeModules.NotifeeApiModule = {
    ...nativeModule,
    createChannel: async () => {},
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 1 } }),
  };
  const { createNativeServices } = require('@/services/native/createNativeServices');
  return { services: createNativeServices(), notifeeModule: NativeModules.NotifeeApiModule };
}

test.each([
  ['android', { android: { pressAction: { launchActivity: 'default' } } }],
  ['ios', { ios: { foregroundPresentationOptions: { banner: true, sound: true } } }],
])(
  "on %s, a reminder passes Notifee's validation and reaches the native module",
  async (os, expectedFields) => {
    const { services, notifeeModule } = loadServices(os);

    await services.reminders.scheduleReminder('action-1', new Date('2100-01-01'), 'Title', 'Body');

    const [notification] = notifeeModule.createTriggerNotification.mock.lastCall;
    expect(notification).toMatchObject({ id: 'action-1', ...expectedFields });
  },
);
