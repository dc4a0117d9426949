import type { ReactNode } from 'react';
import type { ContentEntry, SourceLink } from '@/domain/content/types';
import { getHostName, useExternalLink } from '@/hooks/useExternalLink';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatDate } from '@/i18n/dates';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

/** An entry's date, its region notice and its links. */
export function EntrySources({ entry }: { entry: ContentEntry }): ReactNode {
  const t = useTranslator();
  const date = formatDate(entry.updatedOn, 'date', useLanguage());
  return (
    <>
      {entry.region === 'mainland' ? (
        <Notice
          icon="location-outline"
          title={t('content.mainlandNotice', { date })}
          message={t('content.mainlandNoticeDetail')}
        />
      ) : (
        <Text variant="caption" color="tertiary">
          {t('content.updatedOn', { date })}
        </Text>
      )}
      {entry.links.length > 0 && (
        <Section title={t('content.sources')}>
          <LinkList links={entry.links} />
        </Section>
      )}
    </>
  );
}

export function LinkList({ links }: { links: SourceLink[] }): ReactNode {
  const t = useTranslator();
  const openLink = useExternalLink();
  return (
    <>
      <RowGroup>
        {links.map(({ label, url }) => (
          <ListRow
            key={`${label} ${url}`}
            role="link"
            title={label}
            subtitle={getHostName(url)}
            trailing={<Icon name="open-outline" color="tertiary" size={18} />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="tertiary">
        {t('reader.sourcesNeedNetwork')}
      </Text>
    </>
  );
}
