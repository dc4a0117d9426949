import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { imageCapture } from '@/services/native/imageCapture';
import { entriesByPath } from './support/fileSystemMock';
import { setPlatform } from './support/setPlatform';

jest.mock('react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {};
const SIZE = { width: 1080, height: 1922 };
const { captureView } = imageCapture;

beforeEach(() => {
  jest.clearAllMocks();
  entriesByPath.clear();
  entriesByPath.set('/tmp/capture.png', 'pixels');
  captureRef.mockResolvedValue('/tmp/capture.png');
});

describe.each([2, 2.625, 3])('at pixel ratio %s', pixelRatio => {
  beforeEach(() => jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio));

  test('Android receives the size in pixels', async () => {
    setPlatform('android');

    await captureView(VIEW, SIZE, 'card.png');

    expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 1080, height: 1922 });
  });

  test('iOS receives points that scale to exactly the size in pixels', async () => {
    setPlatform('ios');

    await captureView(VIEW, SIZE, 'card.png');

    const { width, height } = captureRef.mock.lastCall[1];
    expect([width * pixelRatio, height * pixelRatio]).toEqual([1080, 1922]);
  });
});

test('the capture is a PNG from the renderer that supports large views', async () => {
  await captureView(VIEW, SIZE, 'card.png');

  expect(captureRef.mock.lastCall[1]).toMatchObject({ format: 'png', useRenderInContext: true });
});

test.each(['/tmp/capture.png', 'file:///tmp/capture.png'])(
  'the capture at %s is copied to the cache and released',
  async temporaryUri => {
    captureRef.mockResolvedValue(temporaryUri);

    expect(await captureView(VIEW, SIZE, 'card.png')).toBe('file:///cache/files/card.png');
    expect(entriesByPath.get('/cache/files/card.png')).toBe('pixels');
    expect(releaseCapture).toHaveBeenCalledWith(temporaryUri);
  },
);

test('a capture replaces an earlier file of the same name', async () => {
  entriesByPath.set('/cache/files/card.png', 'earlier pixels');

  await captureView(VIEW, SIZE, 'card.png');

  expect(entriesByPath.get('/cache/files/card.png')).toBe('pixels');
});

test('a capture that cannot be copied is still released', async () => {
  entriesByPath.clear();

  await expect(captureView(VIEW, SIZE, 'card.png')).rejects.toThrow('ENOENT');
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});
