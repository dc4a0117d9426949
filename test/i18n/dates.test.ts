import { formatRelativeTime, formatTimeDistance } from '@/i18n/dates';
import { NOW, TOMORROW, YESTERDAY } from '../fixtures/records';

test.each([
  ['2027-01-07T23:30', 'en', 'Yesterday 23:30'],
  ['2027-01-08T18:00', 'zh-Hans', '今天 18:00'],
  ['2027-01-09T00:00', 'en', 'Tomorrow 00:00'],
  ['2027-01-10T10:00', 'zh-Hant', '週日 10:00'],
  ['2027-01-15T09:00', 'en', '15 Jan 09:00'],
  ['2028-02-01T09:00', 'zh-Hans', '2028年2月1日 09:00'],
])('%s in %s is "%s"', (localTime, language, expectedText) => {
  expect(formatRelativeTime(new Date(localTime).toISOString(), new Date(NOW), language)).toBe(
    expectedText,
  );
});

test.each([
  [TOMORROW, 'zh-Hans', '1 天后'],
  [YESTERDAY, 'en', '1 day ago'],
])('the distance to %s in %s is "%s"', (timestamp, language, expectedText) => {
  expect(formatTimeDistance(timestamp, new Date(NOW), language)).toBe(expectedText);
});
