import { screen } from '@testing-library/react-native';
import { getTitle } from '../fixtures/content';
import { enterText, launchApp, pressButton, pressControl } from '../support/renderApp';

async function searchOffline(query) {
  const { network } = await launchApp({ settings: { language: 'zh-Hans' } });
  network.isOffline.mockResolvedValue(true);
  await pressButton('搜索');
  await enterText('搜索全部内容', query);
}

test('check 6: offline, 租房 with cost=free shows highlighted results', async () => {
  await searchOffline('租房');

  await pressButton('花费');
  await pressControl('checkbox', '免费');
  await pressButton(/^查看 \d+ 个结果$/);

  expect(screen.getByText(getTitle('scenario-renting-a-home', 'zh-Hans'))).toBeVisible();
  expect(screen.getAllByText('租房')[0]).toHaveStyle({ backgroundColor: '#FEF08A' });
  expect(screen.getAllByText('免费')[0]).toBeVisible();
  expect(screen.queryByText(/^花费(低|中等|高)$/)).toBeNull();
});

test('check 6: offline, an unknown query shows "No matches"', async () => {
  await searchOffline('恐龙化石');

  expect(screen.getByRole('heading', { name: '没有找到相关内容' })).toBeVisible();
});
