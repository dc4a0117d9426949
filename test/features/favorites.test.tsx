import { screen } from '@testing-library/react-native';
import { buildFavorite, ITEM_ID } from '../fixtures/records';
import { getHeadings, openFavorites } from '../support/appActions';
import { enterText, launchApp, pressButton, pressControl } from '../support/renderApp';
import { readStoredRecords } from '../support/seededServices';

const STORED_GROUPS = {
  favoriteGroups: [
    { id: 'moving', name: 'Moving', order: 0 },
    { id: 'parents', name: 'Parents', order: 1 },
  ],
  favorites: [buildFavorite({ groupId: 'moving' })],
};

async function openGroups() {
  const services = await launchApp(STORED_GROUPS);
  await openFavorites();
  await pressButton(/Manage groups/);
  return services;
}

const readGroupNames = async services =>
  (await readStoredRecords(services)).favoriteGroups.map(group => group.name);

test.each([
  ['item', ITEM_ID],
  ['article', 'article-life-of-a-lease'],
  ['scenario', 'scenario-renting-a-home'],
  ['scenario', 'scenario-stroke'],
  ['term', 'term-aed'],
])('the %s %s can be favorited', async (contentType, contentId) => {
  const services = await launchApp({ url: `app://item/${contentId}` });

  await pressButton('Favorite');
  await pressControl('radio', /Default/);

  expect((await readStoredRecords(services)).favorites).toMatchObject([{ contentId, contentType }]);
});

test('a favorite moves to another group from the list', async () => {
  await launchApp(STORED_GROUPS);
  await openFavorites();

  await pressButton(/^Move or remove/);
  await pressControl('radio', /Parents/);

  expect(getHeadings()).toEqual(['My list', 'Parents']);
});

test('a favorite is removed from the list', async () => {
  const services = await launchApp(STORED_GROUPS);
  await openFavorites();

  await pressButton(/^Move or remove/);
  await pressButton('Remove from favorites');

  expect((await readStoredRecords(services)).favorites).toEqual([]);
});

test('a group is renamed without its surrounding spaces', async () => {
  const services = await openGroups();
  await pressButton('Rename or move Moving');

  await enterText('Group name', ' New flat ');
  await pressButton('Rename');

  expect(await readGroupNames(services)).toEqual(['New flat', 'Parents']);
});

test('a group is reordered without dragging', async () => {
  const services = await openGroups();
  await pressButton('Rename or move Parents');

  await pressButton('Move up');

  expect(await readGroupNames(services)).toEqual(['Parents', 'Moving']);
});

test('a group can be deleted with its favorites', async () => {
  const services = await openGroups();

  await pressButton('Delete Moving');
  await pressButton('Delete favorites too');

  expect(await readStoredRecords(services)).toMatchObject({
    favorites: [],
    favoriteGroups: [{ name: 'Parents' }],
  });
});

test('Default has no delete button', async () => {
  await openGroups();

  const labels = screen.getAllByLabelText(/^Delete/).map(button => button.props.accessibilityLabel);
  expect(labels).toEqual(['Delete Moving', 'Delete Parents']);
});

test.each([
  ['  ', 'Enter a name.'],
  ['Moving', 'You already have a group with this name.'],
  ['Default', 'You already have a group with this name.'],
  ['家'.repeat(31), 'Use 30 characters or fewer.'],
])('the group name "%s" is refused', async (name, expectedMessage) => {
  await openGroups();
  await pressButton('New group');

  await enterText('Group name', name);
  await pressButton('Create');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
