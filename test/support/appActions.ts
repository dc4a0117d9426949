import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from './renderApp';

/** Sets the open editor's reminder to a time today. */
export async function chooseReminderTime(hourText, minuteText) {
  await pressButton(/Choose date and time/);
  await enterText('Hour', hourText);
  await enterText('Minute', minuteText);
  await pressButton(/^Set for/);
}

export async function openFavorites() {
  await pressControl('tab', 'My list');
  await pressControl('radio', 'Favorites');
}

export async function confirmClearAll() {
  await pressButton('Clear all personal data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Clear everything');
}

const VIEWPORT_HEIGHT = 700;

/** Lays the open entry out with `scrollRange` points of text beyond the viewport. */
export function layOutReadingBody(scrollRange) {
  const body = screen.getByTestId('reading-body');
  fireEvent(body, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(body, 'contentSizeChange', 390, VIEWPORT_HEIGHT + scrollRange);
}

export function scrollReadingBody(y, scrollRange) {
  fireEvent.scroll(screen.getByTestId('reading-body'), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: VIEWPORT_HEIGHT + scrollRange },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
}

export function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}
