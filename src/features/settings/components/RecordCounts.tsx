import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { COLLECTION_NAMES, type PersonalRecords } from '@/domain/records/types';
import { useSelector } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';

/** A table of the record counts in `backup` and on this device. */
export function RecordCounts({ backup }: { backup: PersonalRecords }): ReactNode {
  const t = useTranslator();
  const records = useSelector(state => state.records);
  const columns = [
    { label: t('backup.inBackup'), source: backup },
    { label: t('backup.onDevice'), source: records },
  ];
  return (
    <Card className="gap-1.5 px-3.5 py-3">
      <View aria-hidden className="flex-row items-end justify-end">
        {columns.map(({ label }) => (
          <Text key={label} variant="badge" color="tertiary" className="w-[27%] text-right">
            {label}
          </Text>
        ))}
      </View>
      {COLLECTION_NAMES.map(name => (
        <View
          key={name}
          accessible
          aria-label={[
            t(`backup.${name}`),
            ...columns.map(({ label, source }) => `${label} ${source[name].length}`),
          ].join(', ')}
          className="flex-row items-center"
        >
          <Text color="secondary" className="flex-1">
            {t(`backup.${name}`)}
          </Text>
          {columns.map(({ label, source }) => (
            <Text key={label} weight="semibold" className="w-[27%] text-right">
              {source[name].length}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}
