import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ItemCounts, ProgressBlock, ProgressStatus } from '@/domain/share/types';
import { useTranslator } from '@/hooks/useLanguage';
import { CardText, IconText } from './CardText';
import { toPoints, useCardTokens } from './cardTokens';
import { Panel } from './Panel';

const STATUS_KEYS = {
  todo: 'actions.todo',
  doing: 'actions.doing',
  paused: 'actions.paused',
  done: 'actions.done',
  read: 'content.read',
  unread: 'share.unread',
  unlisted: 'share.unlisted',
} as const satisfies Record<ProgressStatus, ParseKeys>;

export function ProgressPanel({ status, noteExcerpt, itemCounts }: ProgressBlock): ReactNode {
  const t = useTranslator();
  return (
    <Panel fillColor="page" borderColor="accent" style={{ gap: toPoints(14) }}>
      <View
        className="flex-row flex-wrap items-center justify-between"
        style={{ gap: toPoints(14) }}
      >
        <IconText icon="person-circle" variant="label" weight="semibold" color="accent">
          {t('share.myProgress')}
        </IconText>
        {status && <StatusBadge status={status} />}
      </View>
      {noteExcerpt ? <CardText>{noteExcerpt}</CardText> : null}
      {itemCounts && (
        <>
          <CardText weight="semibold">{t('share.tipsDone', { ...itemCounts })}</CardText>
          <SegmentBar {...itemCounts} />
        </>
      )}
    </Panel>
  );
}

export function StatusBadge({ status }: { status: ProgressStatus }): ReactNode {
  const t = useTranslator();
  const { toScaledPoints } = useCardTokens();
  const isComplete = status === 'done' || status === 'read';
  return (
    <Panel
      fillColor={isComplete ? 'accent' : 'panel'}
      borderColor="accent"
      style={{
        paddingHorizontal: toScaledPoints(18),
        paddingVertical: toPoints(3),
        borderRadius: toPoints(14),
      }}
    >
      <CardText variant="caption" weight="semibold" color={isComplete ? 'page' : 'accent'}>
        {t(STATUS_KEYS[status])}
      </CardText>
    </Panel>
  );
}

function SegmentBar({ doneCount, totalCount }: ItemCounts): ReactNode {
  const { colors } = useCardTokens();
  return (
    <View className="flex-row" style={{ gap: toPoints(8), paddingBottom: toPoints(10) }}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          className="flex-1 rounded-full"
          style={{
            height: toPoints(14),
            backgroundColor: index < doneCount ? colors.accent : colors.border,
          }}
        />
      ))}
    </View>
  );
}
