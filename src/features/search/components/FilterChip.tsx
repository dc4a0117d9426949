import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { Chip } from '@/components/common/Chip';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useTranslator } from '@/hooks/useLanguage';

interface FilterOption<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: Value;
}

interface FilterChipProps<Value> {
  title: string;
  options: FilterOption<Value>[];
  selectedValues: Value[];
  resultCount: number;
  onChange: (selectedValues: Value[]) => void;
}

/** A chip that summarizes one kind of filter and opens a sheet of its options. */
export function FilterChip<Value extends string>({
  title,
  options,
  selectedValues,
  resultCount,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const firstSelection = options.find(option => selectedValues.includes(option.value));
  const otherCount = selectedValues.length - 1;
  const label = firstSelection
    ? t(otherCount > 0 ? 'search.activeFilters' : 'search.activeFilter', {
        kind: title,
        value: firstSelection.title,
        otherCount,
      })
    : title;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function toggleValue(value: Value): void {
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(selected => selected !== value)
        : [...selectedValues, value],
    );
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label={t('search.resetFilter')}
        variant="neutral"
        isDisabled={!firstSelection}
        onPress={() => onChange([])}
      />
      <Button
        label={resultCount > 0 ? t('search.showResults', { count: resultCount }) : t('common.done')}
        className="flex-1"
        onPress={() => setIsOpen(false)}
      />
    </View>
  );
  return (
    <View>
      <Chip
        label={label}
        isSelected={selectedValues.length > 0}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={title} footer={footer} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map(({ value, ...rowProps }) => (
              <ListRow
                key={value}
                role="checkbox"
                aria-label={rowProps.title}
                aria-checked={selectedValues.includes(value)}
                trailing={<CheckMark isChecked={selectedValues.includes(value)} />}
                onPress={() => toggleValue(value)}
                {...rowProps}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}
