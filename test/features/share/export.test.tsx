import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { ITEM_ID } from '../../fixtures/records';
import { pressButton, runAndFlush } from '../../support/renderApp';
import { openComposer, toggleOption } from './composerActions';

const PAGE_URIS = [
  'file:///cache/pocketwise-lease-survives-home-sale-1-of-2.png',
  'file:///cache/pocketwise-lease-survives-home-sale-2-of-2.png',
];

async function openTwoPages() {
  const services = await openComposer(ITEM_ID);
  await toggleOption('Split into pages');
  return services;
}

/** Leaves each capture pending, and returns a function that completes the oldest one. */
function deferCaptures(imageCapture) {
  const resolvers = [];
  imageCapture.captureView.mockImplementation(
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  return () => runAndFlush(() => resolvers.shift()('file:///cache/page.png'));
}

test.each([2, 2.625, 3])(
  'at pixel ratio %d the captured view is opaque, unscaled and 1,080 px wide',
  async scale => {
    const dimensions = { width: 390, height: 844, scale, fontScale: 1 };
    act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
    const { imageCapture } = await openComposer(ITEM_ID, { partHeight: 300 / scale });

    await pressButton('Save to photos');

    const [view, size] = imageCapture.captureView.mock.lastCall;
    const style = StyleSheet.flatten(view.props.style);
    expect(size).toEqual({ width: 1080, height: 2700 });
    expect(style).toMatchObject({
      width: 1080 / scale,
      height: 2700 / scale,
      backgroundColor: '#FFFFFF',
    });
    expect(style.transform).toBeUndefined();
    expect(view.props.collapsable).toBe(false);
  },
);

test('saving adds every page to the photos in order', async () => {
  const { photos } = await openTwoPages();

  await pressButton('Save to photos');

  expect(photos.saveImage.mock.calls.flat()).toEqual(PAGE_URIS);
  expect(screen.getByText('2 images saved to your photos')).toBeOnTheScreen();
});

test('sharing opens one share sheet with every page', async () => {
  const { sharing } = await openTwoPages();

  await pressButton('Share');

  expect(sharing.shareFiles.mock.calls).toEqual([[PAGE_URIS, 'image/png']]);
  expect(screen.getByText('2 images shared')).toBeOnTheScreen();
});

test.each([
  ['Save to photos', 'Saving 1 of 2…', 'Saving 2 of 2…'],
  ['Share', 'Preparing 1 of 2…', 'Preparing 2 of 2…'],
])('"%s" captures one page at a time and counts them', async (name, firstStatus, secondStatus) => {
  const { imageCapture } = await openTwoPages();
  const completeCapture = deferCaptures(imageCapture);

  await pressButton(name);
  expect(screen.getByText(firstStatus)).toBeOnTheScreen();
  expect(imageCapture.captureView).toHaveBeenCalledTimes(1);

  await completeCapture();
  expect(screen.getByText(secondStatus)).toBeOnTheScreen();
});

test('the card cannot be changed or shared during a save', async () => {
  deferCaptures((await openComposer(ITEM_ID)).imageCapture);

  await pressButton('Save to photos');

  expect(screen.getByRole('button', { name: 'Save to photos' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getAllByRole(/^(radio|switch)$/, { disabled: true })).toHaveLength(6);
});

test('closing the composer during a capture opens no share sheet', async () => {
  const { imageCapture, sharing } = await openComposer(ITEM_ID);
  const completeCapture = deferCaptures(imageCapture);
  await pressButton('Share');

  await pressButton('Close');
  await completeCapture();

  expect(sharing.shareFiles).not.toHaveBeenCalled();
});

test('cancelling the share sheet shows no message', async () => {
  const { sharing } = await openComposer(ITEM_ID);
  sharing.shareFiles.mockResolvedValue('cancelled');

  await pressButton('Share');

  expect(screen.queryByText(/Image shared|Couldn’t/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a failed share shows a message', async () => {
  const { sharing } = await openComposer(ITEM_ID);
  sharing.shareFiles.mockRejectedValueOnce(new Error('No activity'));

  await pressButton('Share');

  expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
});

test('a failed share can be retried', async () => {
  const { sharing } = await openComposer(ITEM_ID);
  sharing.shareFiles.mockRejectedValueOnce(new Error('No activity'));
  await pressButton('Share');

  await pressButton('Share');

  expect(screen.getByText('Image shared')).toBeOnTheScreen();
});

test('a failed capture saves nothing and shows a message', async () => {
  const { imageCapture, photos } = await openComposer(ITEM_ID);
  imageCapture.captureView.mockRejectedValue(new Error('Out of memory'));

  await pressButton('Save to photos');

  expect(photos.saveImage).not.toHaveBeenCalled();
  expect(screen.getByText(/^Couldn’t save to your photos/)).toBeOnTheScreen();
});

test('a save that fails on a later page says how many were saved', async () => {
  const { photos } = await openTwoPages();
  photos.saveImage.mockResolvedValueOnce('saved').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save to photos');

  expect(screen.getByText(/^Only 1 of 2 images/)).toBeOnTheScreen();
});

describe('with photo permission denied', () => {
  let services;

  beforeEach(async () => {
    services = await openTwoPages();
    services.photos.saveImage.mockResolvedValue('denied');
    await pressButton('Save to photos');
  });

  test('saving stops at the first page with a message', () => {
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(services.photos.saveImage).toHaveBeenCalledTimes(1);
  });

  test('the message leads to the system settings', async () => {
    await pressButton('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('sharing still works', async () => {
    await pressButton('Cancel');
    await pressButton('Share');

    expect(services.sharing.shareFiles).toHaveBeenCalledWith(PAGE_URIS, 'image/png');
  });
});
