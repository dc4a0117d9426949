import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Heading, Text } from '@/components/common/Text';
import { getEntry } from '@/domain/content/library';
import { getBlockText, parseMarkdown, type Block } from '@/domain/content/markdown';
import type { GlossaryTerm } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useOpenContent } from '@/hooks/useOpenContent';

interface MarkdownBodyProps {
  markdown: string;
  /** Drawn between the highlighted first paragraph and the rest. */
  afterLead?: ReactNode;
}

/** An entry's text. A glossary link opens a definition sheet, and any other link opens its entry. */
export function MarkdownBody({ markdown, afterLead }: MarkdownBodyProps): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const openContent = useOpenContent();
  const [term, setTerm] = useState<GlossaryTerm | null>(null);
  const [leadBlock, ...blocks] = useMemo(() => parseMarkdown(markdown), [markdown]);

  function openLink(contentId: string): void {
    const entry = getEntry(library, contentId);
    if (entry.type === 'term') {
      setTerm(entry);
    } else {
      openContent(contentId);
    }
  }

  function openTermScreen(termId: string): void {
    setTerm(null);
    openContent(termId);
  }

  return (
    <>
      <View className="rounded-card border border-primary-fill bg-tint px-4 py-3">
        <BlockView block={leadBlock} onLinkPress={openLink} />
      </View>
      {afterLead}
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} onLinkPress={openLink} />
      ))}
      {term && (
        <Sheet title={term.term} onClose={() => setTerm(null)}>
          <Text variant="reading">{term.definition}</Text>
          <Button
            label={t('reader.openTerm')}
            variant="tonal"
            onPress={() => openTermScreen(term.id)}
          />
        </Sheet>
      )}
    </>
  );
}

interface BlockViewProps {
  block: Block;
  onLinkPress: (contentId: string) => void;
}

function BlockView({ block, onLinkPress }: BlockViewProps): ReactNode {
  if (block.type === 'heading') {
    return (
      <Heading variant="large" className="-mb-1.5 pt-3">
        {getBlockText(block)}
      </Heading>
    );
  }
  const spans = block.spans.map(({ text, contentId }, index) =>
    contentId ? (
      <Text
        key={index}
        role="link"
        variant="reading"
        color="primary"
        className="underline"
        onPress={() => onLinkPress(contentId)}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
  if (block.type === 'listItem') {
    return (
      <View className="-my-1 flex-row gap-1.5">
        <Text variant="reading" weight="semibold" color="primary" className="min-w-5">
          {block.marker}
        </Text>
        <Text selectable variant="reading" className="flex-1">
          {spans}
        </Text>
      </View>
    );
  }
  return (
    <Text selectable variant="reading">
      {spans}
    </Text>
  );
}
