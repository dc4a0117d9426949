import { screen } from '@testing-library/react-native';
import { buildAction } from '../fixtures/records';
import { launchApp, runAndFlush } from '../support/renderApp';

test('check 11: the "My next step" snapshot holds the action, and its link opens the editor', async () => {
  const { links, widgets } = await launchApp({
    actionEntries: [buildAction({ note: 'Call the buyer' })],
  });

  const { nextStep } = widgets.readSnapshot();
  await runAndFlush(() => links.emitUrl(nextStep.url));

  expect(nextStep.title).toBe('A sale does not end your lease');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call the buyer');
});
