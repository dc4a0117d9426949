import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ContentType, Language } from '@/domain/content/types';
import { DEFAULT_GROUP_ID } from '@/domain/favorites';
import type { ActionEntry, ActionStatus, Favorite, PersonalRecords } from '@/domain/records/types';

const SAMPLE_TEXT: Record<Language, { note: string; groupNames: string[] }> = {
  en: { note: 'Ask the agent for the certificate first', groupNames: ['Moving', 'Parents'] },
  'zh-Hans': { note: '先让中介把房产证发过来', groupNames: ['搬家', '爸妈'] },
  'zh-Hant': { note: '先請仲介把房產證傳過來', groupNames: ['搬家', '爸媽'] },
};

export function createSampleRecords(now: Date, language: Language): PersonalRecords {
  const { note, groupNames } = SAMPLE_TEXT[language];
  const getTimestamp = (offsetHours: number) =>
    addHours(startOfHour(now), offsetHours).toISOString();
  const createdAt = getTimestamp(-72);

  const createAction = (
    contentId: string,
    status: ActionStatus,
    offsetHours?: number,
  ): ActionEntry => ({
    id: `sample-${contentId}`,
    contentId,
    status,
    note: status === 'doing' ? note : '',
    reminderAt: offsetHours === undefined ? null : getTimestamp(offsetHours),
    notificationId: null,
    createdAt,
    updatedAt: createdAt,
  });
  const createFavorite = (
    contentId: string,
    contentType: ContentType,
    groupId: string,
  ): Favorite => ({ contentId, contentType, groupId, addedAt: createdAt });

  return {
    actionEntries: [
      createAction('cancel-unused-auto-renewals', 'todo', -24),
      createAction('verify-landlord-ownership', 'doing', 3),
      createAction('annual-flu-vaccine', 'todo', 48),
      createAction('replace-gas-hoses', 'paused', 24 * 24),
      createAction('build-emergency-fund', 'todo'),
      createAction('avoid-partitioned-rooms', 'done'),
      createAction('prioritize-short-commute', 'done'),
    ],
    favoriteGroups: groupNames.map((name, order) => ({ id: `sample-group-${order}`, name, order })),
    favorites: [
      createFavorite('term-severance-pay', 'term', DEFAULT_GROUP_ID),
      createFavorite('rental-deposit-terms', 'item', 'sample-group-0'),
      createFavorite('article-life-of-a-lease', 'article', 'sample-group-0'),
      createFavorite('scenario-stroke', 'scenario', 'sample-group-1'),
    ],
    readMarks: [
      'verify-landlord-ownership',
      'pay-rent-to-landlord',
      'cpr-and-aed',
      'smoke-and-co-alarms',
      'replace-gas-hoses',
    ].map(contentId => ({ contentId, readAt: createdAt })),
    readingPositions: [
      { contentId: 'lease-survives-home-sale', offsetRatio: 0.55, savedAt: createdAt },
    ],
    recentViews: [{ contentId: 'lease-survives-home-sale', viewedAt: createdAt }],
  };
}
