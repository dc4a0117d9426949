import type { ParseKeys } from 'i18next';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CardBlock, ListItemBlock, SectionBlock, SourcesBlock } from '@/domain/share/types';
import { useTranslator } from '@/hooks/useLanguage';
import { CardText, IconText } from './CardText';
import { CARD_MARGIN, toPoints, useCardTokens } from './cardTokens';
import { FactsPanel } from './FactsPanel';
import { Panel } from './Panel';
import { PhoneNumberRow } from './PhoneNumberRow';
import { ProgressPanel } from './ProgressPanel';
import { StepRow } from './StepRow';

/** In image pixels. */
const TOP_PADDINGS: Record<CardBlock['type'], number> = {
  lead: 28,
  paragraph: 28,
  heading: 52,
  section: 52,
  listItem: 20,
  warning: 16,
  step: 40,
  facts: 24,
  phoneNumbers: 28,
  progress: 28,
  sources: 44,
};

const SECTION_KEYS = {
  conditions: 'content.conditions',
  steps: 'scenarios.steps',
  items: 'scenarios.items',
  warnings: 'emergency.warnings',
} as const satisfies Record<SectionBlock['name'], ParseKeys>;

/** A block with its margins. Its height does not depend on its neighbours or its page. */
export const CardBlockView = memo(({ block }: { block: CardBlock }): ReactNode => (
  <View
    style={{
      paddingHorizontal: toPoints(CARD_MARGIN),
      paddingTop: toPoints(TOP_PADDINGS[block.type]),
    }}
  >
    <BlockContent block={block} />
  </View>
));

function BlockContent({ block }: { block: CardBlock }): ReactNode {
  const t = useTranslator();
  switch (block.type) {
    case 'lead':
      return (
        <Panel>
          <CardText>{block.text}</CardText>
        </Panel>
      );
    case 'paragraph':
      return <CardText>{block.text}</CardText>;
    case 'heading':
      return (
        <CardText variant="heading" weight="bold" color="accent">
          {block.text}
        </CardText>
      );
    case 'section':
      return (
        <CardText
          variant="heading"
          weight="bold"
          color={block.name === 'warnings' ? 'danger' : 'accent'}
        >
          {t(SECTION_KEYS[block.name])}
        </CardText>
      );
    case 'warning':
      return (
        <Panel fillColor="dangerFill">
          <IconText icon="close-circle" iconColor="danger">
            {block.text}
          </IconText>
        </Panel>
      );
    case 'listItem':
      return <ListItem {...block} />;
    case 'step':
      return <StepRow {...block} />;
    case 'facts':
      return <FactsPanel {...block} />;
    case 'phoneNumbers':
      return <PhoneNumberRow phoneNumbers={block.phoneNumbers} />;
    case 'progress':
      return <ProgressPanel {...block} />;
    case 'sources':
      return <SourceList {...block} />;
  }
}

function ListItem({ marker, text }: ListItemBlock): ReactNode {
  const { toScaledPoints } = useCardTokens();
  return (
    <View className="flex-row">
      <CardText
        weight="bold"
        color="accent"
        style={{ minWidth: toScaledPoints(54), paddingRight: toPoints(10) }}
      >
        {marker}
      </CardText>
      <CardText className="flex-1">{text}</CardText>
    </View>
  );
}

function SourceList({ names, omittedCount }: SourcesBlock): ReactNode {
  const t = useTranslator();
  const { colors } = useCardTokens();
  return (
    <View
      style={{
        gap: toPoints(8),
        paddingTop: toPoints(32),
        borderTopWidth: toPoints(2),
        borderColor: colors.border,
      }}
    >
      <CardText variant="label" weight="semibold">
        {t('content.sources')}
      </CardText>
      {names.map((name, index) => (
        <IconText key={index} icon="document-text-outline" variant="caption" color="secondary">
          {name}
        </IconText>
      ))}
      {omittedCount > 0 && (
        <IconText icon="ellipsis-horizontal" variant="caption" color="secondary">
          {t('share.moreSources', { count: omittedCount })}
        </IconText>
      )}
    </View>
  );
}
