import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { layOutComposer } from '../features/share/composerActions';
import { getTitle } from '../fixtures/content';
import { buildAction, ITEM_ID } from '../fixtures/records';
import { launchApp, pressButton, pressControl, runAndFlush } from '../support/renderApp';

const ITEM_URL = `app://item/${ITEM_ID}`;

/** Each screen is opened by a control on Home or by a link. `fontSize` is that of `heading` at step 5. */
const SCREENS = [
  { name: 'Home', control: 'Home', heading: 'Today', fontSize: 39 },
  { name: 'Chapters', control: 'Chapters', heading: 'Chapters', fontSize: 39 },
  { name: 'Scenarios', control: 'Scenarios', heading: 'Scenarios', fontSize: 39 },
  { name: 'My list', control: 'My list', heading: 'My list', fontSize: 39 },
  { name: 'Search', control: 'Search', heading: 'Common situations', fontSize: 24 },
  { name: 'Settings', control: 'Settings', heading: 'Settings', fontSize: 24 },
  { name: 'an item', url: ITEM_URL, heading: getTitle(ITEM_ID), fontSize: 33 },
  {
    name: 'an article',
    url: 'app://item/article-life-of-a-lease',
    heading: getTitle('article-life-of-a-lease'),
    fontSize: 33,
  },
  {
    name: 'a scenario',
    url: 'app://item/scenario-renting-a-home',
    heading: getTitle('scenario-renting-a-home'),
    fontSize: 33,
  },
  {
    name: 'an emergency',
    url: 'app://item/scenario-stroke',
    heading: getTitle('scenario-stroke'),
    fontSize: 24,
  },
  { name: 'the action editor', url: 'app://action/action-1', heading: 'Action', fontSize: 24 },
];

async function chooseDarkAndLargestText() {
  await pressButton('Settings');
  await pressControl('radio', 'Dark');
  await pressControl('radio', 'Text size 5 of 5');
  await pressButton('Back');
}

function getBackgroundColor(element) {
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  return style?.backgroundColor ?? getBackgroundColor(element.parent);
}

function getTextAppearance(element) {
  const { color, fontSize } = StyleSheet.flatten(element.props.style);
  return { color, fontSize, backgroundColor: getBackgroundColor(element) };
}

/** Opens the item's share preview from Home, reads the style of a paragraph and returns to Home. */
async function readPreviewAppearance(links) {
  await runAndFlush(() => links.emitUrl(ITEM_URL));
  await pressButton('Share');
  await layOutComposer();
  const appearance = getTextAppearance(screen.getByText(/^If anyone tells you to leave/));
  await pressButton('Close');
  await pressButton('Back');
  return appearance;
}

test.each(SCREENS)(
  'check 12: dark appearance and font step 5 apply to $name',
  async ({ control, url, heading, fontSize }) => {
    const { links } = await launchApp({
      settings: { appearance: 'light' },
      actionEntries: [buildAction()],
    });

    await chooseDarkAndLargestText();
    await (url ? runAndFlush(() => links.emitUrl(url)) : pressControl(/^(button|tab)$/, control));

    expect(getTextAppearance(screen.getByRole('heading', { name: heading }))).toEqual({
      color: '#F1F5F9',
      backgroundColor: '#0F172A',
      fontSize,
    });
  },
);

test('check 12: dark appearance and font step 5 apply to the share preview', async () => {
  const pixelRatio = 3;
  const { links } = await launchApp({ settings: { appearance: 'light' } });
  expect(await readPreviewAppearance(links)).toEqual({
    color: '#12241E',
    backgroundColor: '#FFFFFF',
    fontSize: 40 / pixelRatio,
  });

  await chooseDarkAndLargestText();

  expect(await readPreviewAppearance(links)).toEqual({
    color: '#E9F5F0',
    backgroundColor: '#0C1C18',
    fontSize: 60 / pixelRatio,
  });
});
