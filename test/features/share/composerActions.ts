import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, runAndFlush } from '../../support/renderApp';

/** In points: 300 image pixels at the tests' pixel ratio of 3. A page then holds four blocks. */
const DEFAULT_PART_HEIGHT = 100;

/** Reports the layout that a phone would measure, with one height for every part of the card. */
export function layOutComposer(partHeight = DEFAULT_PART_HEIGHT) {
  const viewport = screen.getByTestId('preview-viewport');
  const parts = screen.getAllByTestId('measured-card-part', { includeHiddenElements: true });
  return runAndFlush(() => {
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 356, height: 440 } } });
    parts.forEach(part =>
      fireEvent(part, 'layout', { nativeEvent: { layout: { height: partHeight } } }),
    );
  });
}

export async function openComposer(contentId, { partHeight, ...storedData } = {}) {
  const services = await launchApp({ url: `app://item/${contentId}`, ...storedData });
  await pressButton(/^(Share|分享)$/);
  await layOutComposer(partHeight);
  return services;
}

export async function toggleOption(name) {
  await pressControl('switch', name);
  await layOutComposer();
}

export function getPreviewPages() {
  return screen.getAllByRole('img');
}
