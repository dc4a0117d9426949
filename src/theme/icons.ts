import type { IconName, TopicKey } from '@/domain/content/types';

/** Filled glyphs. Each also has an `-outline` variant. */
export const TOPIC_ICONS = {
  safety: 'shield-checkmark',
  health: 'heart',
  time: 'time',
  money: 'wallet',
  work: 'briefcase',
  housing: 'key',
  family: 'people',
  law: 'document-text',
} as const satisfies Record<TopicKey, IconName>;
