import type { ReactNode } from 'react';
import type { AdviceItem } from '@/domain/content/types';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsRead } from '@/hooks/useRecords';
import { Badge, BADGE_TONES, BadgeRow } from '../common/Badge';
import { EvidenceBars } from './EvidenceBars';

interface ItemBadgesProps {
  item: AdviceItem;
  tone?: 'neutral' | 'hero';
}

/** An item's cost, evidence level and read mark. */
export function ItemBadges({ item, tone = 'neutral' }: ItemBadgesProps): ReactNode {
  const t = useTranslator();
  return (
    <BadgeRow>
      <Badge label={t(`costs.${item.cost}Badge`)} tone={tone} />
      <Badge
        label={t(`evidence.${item.evidence}Badge`)}
        tone={tone}
        leading={<EvidenceBars evidence={item.evidence} color={BADGE_TONES[tone].color} />}
      />
      <ReadBadge contentId={item.id} />
    </BadgeRow>
  );
}

export function ReadBadge({ contentId }: { contentId: string }): ReactNode {
  const t = useTranslator();
  return useIsRead(contentId) && <Badge label={t('content.read')} tone="primary" />;
}
