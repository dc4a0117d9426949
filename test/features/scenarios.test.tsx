import { screen } from '@testing-library/react-native';
import { getTitle, library, matchTitle } from '../fixtures/content';
import { buildAction, TOMORROW } from '../fixtures/records';
import { launchApp, pressButton, pressControl, runAndFlush } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

const SCENARIO = library.entriesById.get('scenario-renting-a-home');
const SCENARIO_URL = `app://item/${SCENARIO.id}`;
/** Scheduled one day before the anchor date. */
const STEP_ID = 'rental-deposit-terms';

const readActions = async services => (await readStoredRecords(services)).actionEntries;
const readStep = async services =>
  (await readActions(services)).find(entry => entry.contentId === STEP_ID);
const confirmPlan = () => pressButton(/^Add \d+ steps? to my list/);

async function previewPlan(dayName = 'Friday, 15 January') {
  await pressButton(/Plan from a date/);
  await pressButton(dayName);
}

describe('a scenario', () => {
  test('shows how many of its items are done', async () => {
    await launchApp({
      url: SCENARIO_URL,
      actionEntries: [buildAction({ contentId: STEP_ID, status: 'done' })],
    });

    expect(screen.getByText(`1 of ${SCENARIO.itemIds.length} done`)).toBeVisible();
  });

  test('adds all of its items at once', async () => {
    const services = await launchApp({ url: SCENARIO_URL });

    await pressButton('Add all');

    expect((await readActions(services)).map(entry => entry.contentId)).toEqual(SCENARIO.itemIds);
  });

  test('keeps the earlier actions when adding the rest is undone', async () => {
    const actionEntries = [buildAction({ contentId: STEP_ID })];
    const services = await launchApp({ url: SCENARIO_URL, actionEntries });
    await pressButton('Add all');

    await pressButton('Undo');

    expect(await readActions(services)).toEqual(actionEntries);
  });

  test('without a schedule offers its remaining items as the main button', async () => {
    const { id, itemIds } = library.entriesById.get('scenario-cannot-sleep');

    await launchApp({
      url: `app://item/${id}`,
      actionEntries: [buildAction({ contentId: itemIds[0] })],
    });

    expect(
      screen.getByRole('button', { name: `Add the other ${itemIds.length - 1} to my list` }),
    ).toBeVisible();
  });

  test('leads to the action list once all of its items are added', async () => {
    await launchApp({ url: SCENARIO_URL });
    await pressButton('Add all');

    await pressButton('All of these are in your list');

    expect(screen.getByRole('radio', { name: 'Actions' })).toBeChecked();
  });
});

describe('a dated plan', () => {
  test('becomes reminders in five taps from Home, plus the date', async () => {
    const services = await launchApp();

    await pressControl('tab', 'Scenarios');
    await pressButton('Housing');
    await pressButton(matchTitle(SCENARIO.id));
    await previewPlan('Friday, 15 January');
    await confirmPlan();

    expect(services.reminders.scheduled).toContainEqual(
      expect.objectContaining({
        title: getTitle(STEP_ID),
        fireAt: new Date('2027-01-14T09:00:00-05:00'),
      }),
    );
  });

  test('keeps 09:00 local time across a daylight-saving change', async () => {
    const services = await launchApp({ url: SCENARIO_URL });
    await pressButton(/Plan from a date/);
    await pressButton('Next month');
    await pressButton('Next month');

    await pressButton('Sunday, 14 March');
    await confirmPlan();

    expect((await readActions(services)).map(entry => entry.reminderAt)).toEqual(
      expect.arrayContaining(['2027-03-13T14:00:00.000Z', '2027-03-14T13:00:00.000Z']),
    );
  });

  test('marks a step whose day has passed "Do now"', async () => {
    await launchApp({ url: SCENARIO_URL });

    await previewPlan('Friday, 8 January');

    expect(screen.getByRole('checkbox', { name: matchTitle(STEP_ID) })).toHaveTextContent(/Do now/);
  });

  test('adds a step whose day has passed without a reminder', async () => {
    const services = await launchApp({ url: SCENARIO_URL });
    await previewPlan('Friday, 8 January');

    await confirmPlan();

    expect(await readStep(services)).toMatchObject({ status: 'todo', reminderAt: null });
  });

  test("reminds at the next full hour if today's 09:00 has passed", async () => {
    const services = await launchApp({ url: SCENARIO_URL });
    await previewPlan('Saturday, 9 January');

    await confirmPlan();

    expect((await readStep(services)).reminderAt).toBe('2027-01-08T16:00:00.000Z');
  });

  test('starts with a step unticked if its day was months ago', async () => {
    await launchApp({ url: 'app://item/scenario-newly-pregnant' });

    await previewPlan();

    expect(
      screen.getByRole('checkbox', { name: matchTitle('register-for-prenatal-care') }),
    ).not.toBeChecked();
  });

  test('leaves out an unticked step', async () => {
    const services = await launchApp({ url: SCENARIO_URL });
    await previewPlan();

    await pressControl('checkbox', matchTitle(STEP_ID));
    await confirmPlan();

    expect(await readStep(services)).toBeUndefined();
  });

  test("keeps an existing action's status, note and reminder", async () => {
    const entry = buildAction({
      contentId: STEP_ID,
      status: 'doing',
      note: 'Ask',
      reminderAt: TOMORROW,
      notificationId: 'action-1',
    });
    const services = await launchApp({ url: SCENARIO_URL, actionEntries: [entry] });
    await previewPlan();

    await confirmPlan();

    expect(await readStep(services)).toEqual(entry);
  });

  test('is saved with the notice when notifications are denied', async () => {
    const services = await launchApp({ url: SCENARIO_URL });
    services.reminders.permissionStatus = 'denied';
    await previewPlan();

    await confirmPlan();

    expect(await readStep(services)).toMatchObject({
      reminderAt: '2027-01-14T14:00:00.000Z',
      notificationId: null,
    });
    expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
  });

  test('delivers every reminder of plans that together pass 50', async () => {
    const services = await launchApp();
    for (const name of [
      'renting-a-home',
      'being-laid-off',
      'caring-for-baby',
      'death-in-family',
      'trip-abroad',
      'moving-house',
      'starting-new-job',
    ]) {
      await runAndFlush(() => services.links.emitUrl(`app://item/scenario-${name}`));
      await previewPlan('Sunday, 31 January');
      await confirmPlan();
    }
    const reminderCount = (await readActions(services)).filter(entry => entry.reminderAt).length;
    expect(reminderCount).toBeGreaterThan(50);

    while (services.reminders.scheduled.length > 0) {
      services.reminders.advanceTime(7 * 86_400_000);
      await runAndFlush(() => services.device.emitLifecycleEvent('foreground'));
    }

    expect(services.reminders.delivered).toHaveLength(reminderCount);
  });
});
