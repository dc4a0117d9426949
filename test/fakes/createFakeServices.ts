import { NOW } from '../fixtures/records';
import { FakeClock } from './FakeClock';
import { FakeFiles } from './FakeFiles';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeStorage } from './FakeStorage';
import { FakeWidgetFile } from './FakeWidgetFile';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createFakeServices() {
  const clock = new FakeClock(NOW);
  const urls = createEmitter();
  const lifecycle = createEmitter();
  const backPresses = createEmitter();
  let uuidCount = 0;

  return {
    clock,
    storage: new FakeStorage(),
    reminders: new FakeReminderScheduler(clock),
    widgets: new FakeWidgetFile(),
    files: new FakeFiles(),
    systemSettings: {
      openNotificationSettings: jest.fn(async () => {}),
      openExactAlarmSettings: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    sharing: { shareFiles: jest.fn(async () => 'shared') },
    imageCapture: {
      captureView: jest.fn(async (_view, _size, fileName) => `file:///cache/${fileName}`),
    },
    photos: { saveImage: jest.fn(async () => 'saved') },
    links: {
      openUrl: jest.fn(async () => {}),
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrls: urls.subscribe,
      emitUrl: urls.emit,
    },
    network: { isOffline: jest.fn(async () => false) },
    device: {
      getLanguageTags: jest.fn(() => ['en-GB']),
      setAppearance: jest.fn(),
      setKeepAwake: jest.fn(),
      triggerHaptic: jest.fn(),
      subscribeToLifecycle: lifecycle.subscribe,
      emitLifecycleEvent: lifecycle.emit,
      subscribeToBackPresses: backPresses.subscribe,
      emitBackPress: backPresses.emit,
      createUuid: () => `uuid-${++uuidCount}`,
    },
  };
}
