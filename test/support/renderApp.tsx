import { readFileSync } from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';
import { App } from '@/App';
import { createSeededServices } from './seededServices';

jest.useFakeTimers();
setUpTests();
// react-native-sortables triggers a development-only warning about hook dependencies.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
injectData(JSON.parse(readFileSync('build/test-styles.json', 'utf8')));

beforeEach(() => setWindowWidth(390));

export function setWindowWidth(width) {
  const size = { width, height: 844, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Runs `trigger`, then the promises and short timers that follow from it. */
export async function runAndFlush(trigger = () => {}) {
  await act(async () => {
    trigger();
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the real App on `services` and waits for its first screen. */
export async function renderApp(services) {
  render(<App services={services} />);
  await runAndFlush();
  return services;
}

/** Launches the app for an onboarded reader with the given settings and collections, at `url` if there is one. */
export async function launchApp({ url = null, ...storedData } = {}) {
  const services = await createSeededServices(storedData);
  services.links.getInitialUrl.mockResolvedValue(url);
  return renderApp(services);
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAndFlush(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return runAndFlush(() => fireEvent.changeText(input, text));
}
