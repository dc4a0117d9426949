import { useState, type ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Chip, ChipRow } from '@/components/common/Chip';
import { TintedIcon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { getQuickTimes } from '@/domain/actions/reminders';
import type { Timestamp } from '@/domain/records/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatRelativeTime, formatTimeDistance } from '@/i18n/dates';
import { DateTimeSheet } from './DateTimeSheet';

interface ReminderFieldProps {
  reminderAt: Timestamp | null;
  isDone: boolean;
  onChange: (reminderAt: Timestamp | null) => void;
}

export function ReminderField({ reminderAt, isDone, onChange }: ReminderFieldProps): ReactNode {
  const t = useTranslator();
  const language = useLanguage();
  const now = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rowProps = {
    leading: <TintedIcon name="notifications-outline" color="amber" />,
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <>
      <ChipRow>
        {getQuickTimes(now).map(quickTime => (
          <Chip
            key={quickTime.key}
            label={t(`reminders.${quickTime.key}`)}
            isSelected={quickTime.reminderAt === reminderAt}
            onPress={() => onChange(quickTime.reminderAt)}
          />
        ))}
      </ChipRow>
      {reminderAt ? (
        <Card className="flex-row items-center pr-1">
          <ListRow
            {...rowProps}
            className="flex-1 pr-0"
            title={formatRelativeTime(reminderAt, now, language)}
            subtitle={
              isDone ? t('reminders.silentWhenDone') : formatTimeDistance(reminderAt, now, language)
            }
            accessibilityHint={t('reminders.choose')}
            trailing={null}
          />
          <IconButton
            icon="close-circle"
            label={t('reminders.remove')}
            color="tertiary"
            onPress={() => onChange(null)}
          />
        </Card>
      ) : (
        <Card>
          <ListRow {...rowProps} title={t('reminders.choose')} subtitle={t('reminders.none')} />
        </Card>
      )}
      {isPickerOpen && (
        <DateTimeSheet
          reminderAt={reminderAt}
          now={now}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
