import { clsx } from 'clsx';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatDate } from '@/i18n/dates';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Heading, Text } from './Text';

/** Every month has this many rows, so the month buttons stay in position. */
const WEEK_COUNT = 6;

interface CalendarProps {
  selectedDate: Date | null;
  today: Date;
  isPastAllowed?: boolean;
  /** Receives the start of the pressed day. */
  onSelect: (date: Date) => void;
}

export function Calendar({
  selectedDate,
  today,
  isPastAllowed = false,
  onSelect,
}: CalendarProps): ReactNode {
  const t = useTranslator();
  const language = useLanguage();
  const [month, setMonth] = useState(startOfMonth(selectedDate ?? today));
  const weeks = getWeeks(month);

  return (
    <Card className="p-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Heading aria-live="polite" className="flex-1 text-center">
          {formatDate(month, 'month', language)}
        </Heading>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0].map(date => (
          <Text key={date.getDay()} variant="badge" color="tertiary" className="flex-1 text-center">
            {formatDate(date, 'weekdayInitial', language)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="h-11 flex-row">
          {week.map(date => (
            <View key={date.getDay()} className="flex-1">
              {isSameMonth(date, month) && (
                <DayButton
                  date={date}
                  isToday={isSameDay(date, today)}
                  isSelected={selectedDate !== null && isSameDay(date, selectedDate)}
                  isDisabled={!isPastAllowed && date < startOfDay(today)}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

interface DayButtonProps {
  date: Date;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: Date) => void;
}

function DayButton({ date, isToday, isSelected, isDisabled, onSelect }: DayButtonProps): ReactNode {
  const language = useLanguage();
  return (
    <Pressable
      role="button"
      aria-label={formatDate(date, 'dayAndWeekday', language)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className={clsx(
        'flex-1 items-center justify-center active:opacity-60',
        isDisabled && 'opacity-30',
      )}
    >
      <View
        className={clsx(
          'h-10 w-10 items-center justify-center rounded-full border',
          isToday ? 'border-primary' : 'border-transparent',
          isSelected && 'bg-primary',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.2}
          weight={isSelected || isToday ? 'semibold' : 'regular'}
          color={isSelected ? 'on-primary' : 'foreground'}
        >
          {date.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}

/** Returns the weeks that show `month`, each from Monday to Sunday. */
function getWeeks(month: Date): Date[][] {
  const firstDate = startOfISOWeek(month);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => addDays(firstDate, weekIndex * 7 + dayIndex)),
  );
}
