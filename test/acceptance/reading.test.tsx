import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ITEM_ID } from '../fixtures/records';
import { layOutReadingBody, scrollReadingBody } from '../support/appActions';
import { launchApp, pressButton, pressControl } from '../support/renderApp';

const openChineseItem = () =>
  launchApp({ url: `app://item/${ITEM_ID}`, settings: { language: 'zh-Hans' } });

test('check 2: an item left halfway reopens at the same point', async () => {
  await openChineseItem();
  layOutReadingBody(1000);
  scrollReadingBody(500, 1000);

  await pressButton('返回');
  await pressButton(/继续阅读/);
  layOutReadingBody(1000);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500, animated: false });
});

test('check 2: switching to English shows the same item, still favorited', async () => {
  await openChineseItem();
  await pressButton('收藏');
  await pressControl('radio', /默认/);

  await pressButton('阅读设置');
  await pressControl('radio', 'English');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'A sale does not end your lease' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Saved' })).toBeSelected();
});
