import type { ReactNode } from 'react';
import { classifyReminder } from '@/domain/actions/queries';
import { hasActiveReminder } from '@/domain/actions/reminders';
import type { ActionEntry, ActionStatus, Timestamp } from '@/domain/records/types';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatRelativeTime } from '@/i18n/dates';
import { Badge, BadgeRow, type BadgeTone } from '../common/Badge';

export const STATUS_TONES: Record<ActionStatus, BadgeTone> = {
  todo: 'neutral',
  doing: 'info',
  paused: 'warning',
  done: 'primary',
};

const REMINDER_TONES = { overdue: 'danger', today: 'warning', upcoming: 'neutral' } as const;

/** An action's status and reminder time. */
export function ActionBadges({ entry, now }: { entry: ActionEntry; now: Date }): ReactNode {
  const t = useTranslator();
  return (
    <BadgeRow>
      <Badge label={t(`actions.${entry.status}`)} tone={STATUS_TONES[entry.status]} />
      {hasActiveReminder(entry) && <ReminderBadge reminderAt={entry.reminderAt} now={now} />}
    </BadgeRow>
  );
}

function ReminderBadge({ reminderAt, now }: { reminderAt: Timestamp; now: Date }): ReactNode {
  const language = useLanguage();
  return (
    <Badge
      icon="notifications-outline"
      label={formatRelativeTime(reminderAt, now, language)}
      tone={REMINDER_TONES[classifyReminder(reminderAt, now)]}
    />
  );
}
