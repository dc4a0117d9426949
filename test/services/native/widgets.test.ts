import { NativeModules } from 'react-native';

const nativeModule = { writeSnapshot: jest.fn(), clearSnapshot: jest.fn() };
// The spec looks the module up when it is imported, so the registration comes first.
NativeModules.WidgetSnapshot = nativeModule;
const { writeSnapshot, clearSnapshot } = require('@/services/native/widgets').widgets;

test('the snapshot is passed to the native module as JSON text', async () => {
  await writeSnapshot('{"nextStep":null}');

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith('{"nextStep":null}');
});

test('a native failure to clear the snapshot rejects', async () => {
  nativeModule.clearSnapshot.mockRejectedValueOnce(new Error('Cannot delete'));

  await expect(clearSnapshot()).rejects.toThrow('Cannot delete');
});
