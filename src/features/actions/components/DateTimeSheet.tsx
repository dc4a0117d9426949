import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Calendar } from '@/components/common/Calendar';
import { Sheet } from '@/components/common/Sheet';
import { FieldError } from '@/components/common/TextField';
import { getNextFullHour, parseLocalTime } from '@/domain/actions/reminders';
import type { Timestamp } from '@/domain/records/types';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatRelativeTime } from '@/i18n/dates';
import { TimeStepper } from './TimeStepper';

interface DateTimeSheetProps {
  reminderAt: Timestamp | null;
  now: Date;
  onConfirm: (reminderAt: Timestamp) => void;
  onClose: () => void;
}

export function DateTimeSheet({
  reminderAt,
  now,
  onConfirm,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const t = useTranslator();
  const language = useLanguage();
  const initialDate =
    reminderAt && new Date(reminderAt) > now ? new Date(reminderAt) : getNextFullHour(now);
  const [day, setDay] = useState(initialDate);
  const [hourText, setHourText] = useState(lightFormat(initialDate, 'HH'));
  const [minuteText, setMinuteText] = useState(lightFormat(initialDate, 'mm'));
  const selectedAt = parseLocalTime(day, hourText, minuteText)?.toISOString();

  // The time inputs are in the footer, so that they stay above the keyboard.
  const footer = (
    <>
      <View className="flex-row gap-2">
        <TimeStepper
          label={t('reminders.hour')}
          text={hourText}
          step={1}
          modulus={24}
          onChange={setHourText}
        />
        <TimeStepper
          label={t('reminders.minute')}
          text={minuteText}
          step={5}
          modulus={60}
          onChange={setMinuteText}
        />
      </View>
      {selectedAt ? (
        <Button
          label={t('reminders.confirm', { time: formatRelativeTime(selectedAt, now, language) })}
          onPress={() => {
            onConfirm(selectedAt);
            onClose();
          }}
        />
      ) : (
        <View className="min-h-[50px] justify-center">
          <FieldError message={t('reminders.invalidTime')} />
        </View>
      )}
    </>
  );
  return (
    <Sheet title={t('reminders.title')} footer={footer} onClose={onClose}>
      <Calendar selectedDate={day} today={now} onSelect={setDay} />
    </Sheet>
  );
}
