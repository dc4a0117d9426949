import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark } from '@/components/common/AppMark';
import type { ContentEntry } from '@/domain/content/types';
import { useLanguage, useTranslator } from '@/hooks/useLanguage';
import { formatDate } from '@/i18n/dates';
import { CardText, IconText } from './CardText';
import { CARD_MARGIN, toPoints, useCardTokens } from './cardTokens';

interface CardFooterProps {
  entry: ContentEntry;
  /** Does not affect the footer's height, which is measured before the page count is known. */
  pageLabel?: string;
}

/** The bottom of every page: region and date, disclaimer, app mark and page number. */
export function CardFooter({ entry, pageLabel }: CardFooterProps): ReactNode {
  const t = useTranslator();
  const { colors } = useCardTokens();
  const date = formatDate(entry.updatedOn, 'date', useLanguage());
  const isMainland = entry.region === 'mainland';
  const padding = { paddingHorizontal: toPoints(CARD_MARGIN), paddingVertical: toPoints(28) };
  return (
    <View style={{ paddingTop: toPoints(52) }}>
      <View style={[padding, { gap: toPoints(4), backgroundColor: colors.panel }]}>
        <IconText
          icon={isMainland ? 'location' : 'calendar-outline'}
          variant="caption"
          weight="semibold"
          color="accent"
        >
          {t(isMainland ? 'content.mainlandNotice' : 'content.updatedOn', { date })}
        </IconText>
        {isMainland && (
          <CardText variant="caption" color="secondary">
            {t('content.mainlandNoticeDetail')}
          </CardText>
        )}
        <CardText variant="caption" color="secondary">
          {t('content.disclaimer')}
        </CardText>
      </View>
      <View
        className="flex-row items-center"
        style={[padding, { gap: toPoints(20), backgroundColor: colors.headerStart }]}
      >
        <AppMark size={toPoints(72)} />
        <CardText variant="label" weight="bold" color="onHeader" className="grow">
          {t('common.appName')}
        </CardText>
        {pageLabel ? (
          <CardText variant="label" weight="bold" color="onHeader">
            {pageLabel}
          </CardText>
        ) : (
          <CardText variant="caption" color="onHeaderSecondary">
            {t('share.tagline')}
          </CardText>
        )}
      </View>
    </View>
  );
}
