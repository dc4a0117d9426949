import { screen, within } from '@testing-library/react-native';
import { getPreviewPages, openComposer, toggleOption } from '../features/share/composerActions';
import { buildAction, YESTERDAY } from '../fixtures/records';
import { pressButton } from '../support/renderApp';

const ARTICLE_ID = 'article-life-of-a-lease';

test('check 8: a long article is shared as one image in long mode', async () => {
  const { sharing } = await openComposer(ARTICLE_ID);

  await pressButton('Share');

  expect(sharing.shareFiles.mock.calls).toEqual([
    [['file:///cache/pocketwise-article-life-of-a-lease.png'], 'image/png'],
  ]);
});

test('check 8: pagination gives pages numbered from 1/N to N/N', async () => {
  const { sharing } = await openComposer(ARTICLE_ID);

  await toggleOption('Split into pages');
  await pressButton('Share');

  const pageLabels = getPreviewPages().map(
    page => within(page).getByText(/^\d+\/\d+$/).props.children,
  );
  expect(pageLabels).toEqual(['1/5', '2/5', '3/5', '4/5', '5/5']);
  expect(sharing.shareFiles.mock.lastCall[0]).toHaveLength(5);
});

test('check 8: progress is absent until the toggle is on', async () => {
  await openComposer(ARTICLE_ID, {
    readMarks: [{ contentId: ARTICLE_ID, readAt: YESTERDAY }],
    actionEntries: [buildAction({ status: 'done' })],
  });
  expect(screen.queryByText(/^My progress$|^Read$|\d tips done/)).toBeNull();

  await toggleOption('Include my progress');

  const card = within(getPreviewPages()[0]);
  expect(card.getByText('My progress')).toBeOnTheScreen();
  expect(card.getByText('Read')).toBeOnTheScreen();
  expect(card.getByText('1 of 10 tips done')).toBeOnTheScreen();
});
