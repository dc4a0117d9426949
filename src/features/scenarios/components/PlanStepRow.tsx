import type { ReactNode } from 'react';
import { Badge, BadgeRow } from '@/components/common/Badge';
import { CheckMark } from '@/components/common/CheckMark';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { PlanStep } from '@/domain/actions/plan';
import { getTitleById } from '@/domain/content/library';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { formatRelativeTime } from '@/i18n/dates';
import type { Translator } from '@/i18n/translator';

interface PlanStepRowProps {
  step: PlanStep;
  now: Date;
  /** True if the item already has an action, which the plan leaves unchanged. */
  isInList: boolean;
  isChecked: boolean;
  onToggle: () => void;
}

export function PlanStepRow({
  step,
  now,
  isInList,
  isChecked,
  onToggle,
}: PlanStepRowProps): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const timeBadge = step.reminderAt ? (
    <Badge
      icon="notifications-outline"
      tone="primary"
      label={formatRelativeTime(step.reminderAt, now, library.language)}
    />
  ) : (
    <Badge icon="flash-outline" tone="warning" label={t('plan.doNow')} />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isInList}
      overline={formatOffset(step.offsetDays, t)}
      title={getTitleById(library, step.contentId)}
      titleColor={isChecked ? 'foreground' : 'tertiary'}
      leading={
        isInList ? (
          <Icon name="checkmark-done" color="tertiary" size={24} />
        ) : (
          <CheckMark isChecked={isChecked} />
        )
      }
      trailing={null}
      onPress={onToggle}
    >
      <BadgeRow>
        {isInList ? <Badge label={t('plan.alreadyAdded')} /> : timeBadge}
        {step.isStale && !isInList && <Badge label={t('plan.stale')} />}
      </BadgeRow>
    </ListRow>
  );
}

function formatOffset(offsetDays: number, t: Translator): string {
  if (offsetDays === 0) {
    return t('plan.onTheDay');
  }
  return t(offsetDays < 0 ? 'plan.daysBefore' : 'plan.daysAfter', { count: Math.abs(offsetDays) });
}
