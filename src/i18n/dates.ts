import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '@/domain/content/types';
import type { Timestamp } from '@/domain/records/types';
import { getTranslator } from './translator';

const LOCALES: Record<Language, Locale> = { 'zh-Hans': zhCN, 'zh-Hant': zhTW, en: enGB };

const PATTERNS = {
  time: { english: 'HH:mm', chinese: 'HH:mm' },
  weekday: { english: 'EEE', chinese: 'EEE' },
  weekdayInitial: { english: 'EEEEE', chinese: 'EEEEE' },
  day: { english: 'd MMM', chinese: 'M月d日' },
  dayAndTime: { english: 'd MMM, HH:mm', chinese: 'M月d日 HH:mm' },
  dayAndWeekday: { english: 'EEEE, d MMMM', chinese: 'M月d日 EEEE' },
  shortDayAndWeekday: { english: 'EEE d MMM', chinese: 'M月d日 EEE' },
  month: { english: 'MMMM yyyy', chinese: 'yyyy年M月' },
  date: { english: 'd MMM yyyy', chinese: 'yyyy年M月d日' },
  dateAndWeekday: { english: 'EEE d MMM yyyy', chinese: 'yyyy年M月d日 EEE' },
};

/** Formats a Date, a Timestamp or a YYYY-MM-DD string in the local time zone. */
export function formatDate(
  date: Date | string,
  patternName: keyof typeof PATTERNS,
  language: Language,
): string {
  const pattern = PATTERNS[patternName][language === 'en' ? 'english' : 'chinese'];
  return format(typeof date === 'string' ? parseISO(date) : date, pattern, {
    locale: LOCALES[language],
  });
}

/** Returns text such as "Today 18:00", "Sun 10:00" or "1 Feb 09:00". */
export function formatRelativeTime(timestamp: Timestamp, now: Date, language: Language): string {
  const date = new Date(timestamp);
  return `${formatRelativeDay(date, now, language)} ${formatDate(date, 'time', language)}`;
}

/** Returns text such as "In 8 hours" or "12 days ago". */
export function formatTimeDistance(timestamp: Timestamp, now: Date, language: Language): string {
  const t = getTranslator(language);
  // The Chinese suffix of date-fns means "within", not "in".
  const duration = formatDistanceStrict(timestamp, now, { locale: LOCALES[language] });
  return t(new Date(timestamp) > now ? 'common.timeAhead' : 'common.timeAgo', { duration });
}

function formatRelativeDay(date: Date, now: Date, language: Language): string {
  const t = getTranslator(language);
  const dayCount = differenceInCalendarDays(date, now);
  switch (dayCount) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
  }
  if (dayCount > 1 && dayCount < 7) {
    return formatDate(date, 'weekday', language);
  }
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'day' : 'date', language);
}
