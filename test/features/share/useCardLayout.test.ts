import { act, renderHook } from '@testing-library/react-native';
import { useCardLayout } from '@/features/share/hooks/useCardLayout';

const BLOCKS = [{ type: 'paragraph', text: 'First half. Second half.' }];
const HEIGHTS_BY_TEXT = {
  'First half. Second half.': 2000,
  'First half.': 1000,
  'Second half.': 1100,
};

function reportHeights({ blocksByKey, onMeasure }) {
  act(() => {
    ['firstHeader', 'runningHeader', 'footer'].forEach(key => onMeasure(key, 200));
    blocksByKey.forEach((block, key) => onMeasure(key, HEIGHTS_BY_TEXT[block.text]));
  });
}

test('the parts of a split paragraph are measured before its pages are returned', () => {
  const { result } = renderHook(() => useCardLayout(BLOCKS, true));
  reportHeights(result.current);
  expect(result.current.layout).toBeNull();

  reportHeights(result.current);

  expect(result.current.layout.pages.map(page => page.height)).toEqual([1400, 1500]);
});
