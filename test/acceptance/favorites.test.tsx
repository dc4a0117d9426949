import { screen } from '@testing-library/react-native';
import { ITEM_ID } from '../fixtures/records';
import { getHeadings, openFavorites } from '../support/appActions';
import { enterText, launchApp, pressButton } from '../support/renderApp';

test('check 7: deleting a group with "move" puts its favorite under Default', async () => {
  await launchApp({ url: `app://item/${ITEM_ID}` });
  await pressButton('Favorite');
  await pressButton('New group');
  await enterText('Group name', 'Moving');
  await pressButton('Create');
  await pressButton('Back');
  await openFavorites();
  expect(getHeadings()).toEqual(['My list', 'Moving']);

  await pressButton(/Manage groups/);
  await pressButton('Delete Moving');
  await pressButton('Move favorites to Default');
  await pressButton('Back');

  expect(getHeadings()).toEqual(['My list', 'Default']);
  expect(screen.getByText('A sale does not end your lease')).toBeVisible();
});
