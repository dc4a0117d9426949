import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildBackupText, FULL_RECORDS, ITEM_ID } from '../fixtures/records';
import { launchApp, pressButton, pressControl } from '../support/renderApp';

const ITEM_URL = `app://item/${ITEM_ID}`;
const EDITOR_URL = 'app://action/action-1';
const SCENARIO_URL = 'app://item/scenario-renting-a-home';

/** Each row is a name, a launch URL and the names of the controls to press. */
const SCREENS = [
  ['Home', null, []],
  ['a topic', null, ['Housing and transport']],
  ['Chapters', null, ['Chapters']],
  ['a chapter', null, ['Chapters', 'First aid']],
  ['Articles', null, ['Chapters', 'Articles']],
  ['the glossary', null, ['Chapters', 'Glossary']],
  ['Scenarios', null, ['Scenarios']],
  ['Search', null, ['Search']],
  ['the actions', null, ['My list']],
  ['the favorites', null, ['My list', 'Favorites']],
  ['the group editor', null, ['My list', 'Favorites', 'Manage groups', 'Rename or move Moving']],
  ['the import sheet', null, ['Settings', 'Import a backup']],
  ['the clear sheet', null, ['Settings', 'Clear all personal data']],
  ['About', null, ['Settings', 'Disclaimer, privacy and credits']],
  ['an item with the group picker', ITEM_URL, ['Saved']],
  ['the share composer', ITEM_URL, ['Share']],
  ['an article', 'app://item/article-life-of-a-lease', []],
  ['a term', 'app://item/term-aed', []],
  ['a scenario', SCENARIO_URL, []],
  ['a plan', SCENARIO_URL, ['Plan from a date', 'Friday, 15 January']],
  ['the emergency list', 'app://emergency', []],
  ['an emergency', 'app://item/scenario-cardiac-arrest', []],
  ['the editor with its picker', EDITOR_URL, ['Tomorrow 10:00']],
  ['the discard dialog', EDITOR_URL, ['Paused', 'Close']],
];

function findControls() {
  return screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      Boolean(element.props.onClick ?? element.props.onPress ?? element.props.onChangeText),
  ).filter(element => !isHiddenFromAccessibility(element));
}

function describeControl(element) {
  const { role, accessibilityRole, accessibilityLabel, accessibilityState } = element.props;
  return {
    role: element.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
    label:
      element.props['aria-label'] ??
      accessibilityLabel ??
      within(element).queryAllByText(/./)[0]?.props.children,
    isChecked: accessibilityState?.checked,
  };
}

function isComplete({ role, label, isChecked }) {
  return (
    role && label && (isChecked !== undefined || !['checkbox', 'radio', 'switch'].includes(role))
  );
}

describe.each(SCREENS)('on %s', (_name, url, controlNames) => {
  beforeEach(async () => {
    const { files } = await launchApp({ ...FULL_RECORDS, url });
    files.setPickedText(buildBackupText());
    for (const name of controlNames) {
      await pressControl(/^(button|tab|radio)$/, name);
    }
  });

  test('every control has a role, a label and its state', () => {
    const controls = findControls().map(describeControl);

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(control => !isComplete(control))).toEqual([]);
  });

  test('a heading is marked', () => {
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  });
});

test('a toast is announced', async () => {
  await launchApp({ url: ITEM_URL });

  await pressButton('Add to my list');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Added to your list');
});
