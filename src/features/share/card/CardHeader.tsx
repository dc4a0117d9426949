import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientFill } from '@/components/common/GradientFill';
import {
  getChapter,
  getEntryIcon,
  getEntryTitle,
  getEntryTopic,
  isEmergency,
} from '@/domain/content/library';
import type { ContentEntry, EmergencyScenario } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { CardText, IconText } from './CardText';
import { CARD_MARGIN, toPoints, useCardTokens, type CardColorName } from './cardTokens';
import { ARTWORK_FRONT_HEIGHT, HeaderArtwork } from './HeaderArtwork';
import { PhoneNumberRow } from './PhoneNumberRow';

/** A Chinese title wraps between its clauses, not in the middle of a word. */
const CLAUSE_END_PATTERN = /(?<=[，：？])/;

/** The top of the first page. */
export function FirstHeader({ entry }: { entry: ContentEntry }): ReactNode {
  const { colors } = useCardTokens();
  if (isEmergency(entry)) {
    return <EmergencyHeader emergency={entry} />;
  }
  return (
    <View className="overflow-hidden" style={{ marginBottom: toPoints(12) }}>
      {/* The gradient ends behind the artwork, so that rounding cannot expose its last row. */}
      <View className="absolute inset-x-0 top-0" style={{ bottom: toPoints(6) }}>
        <GradientFill
          startColor={colors.headerStart}
          endColor={colors.headerEnd}
          direction="vertical"
        />
      </View>
      <HeaderArtwork />
      <View
        style={{ padding: toPoints(CARD_MARGIN), paddingBottom: toPoints(ARTWORK_FRONT_HEIGHT) }}
      >
        <CardTitle entry={entry} color="onHeader" overlineColor="onHeaderSecondary" />
      </View>
    </View>
  );
}

/** The top of each later page. It repeats an emergency's numbers, because a page can be forwarded alone. */
export function RunningHeader({ entry }: { entry: ContentEntry }): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const { colors } = useCardTokens();
  const color = isEmergency(entry) ? 'onEmergency' : 'onHeader';
  return (
    <View
      style={{
        gap: toPoints(6),
        marginBottom: toPoints(20),
        paddingHorizontal: toPoints(CARD_MARGIN),
        paddingVertical: toPoints(34),
        backgroundColor: isEmergency(entry) ? colors.emergency : colors.headerStart,
      }}
    >
      <IconText icon={getEntryIcon(library, entry)} variant="label" weight="semibold" color={color}>
        {getEntryTitle(entry)}
      </IconText>
      {isEmergency(entry) && (
        <IconText icon="call" variant="label" weight="bold" color={color}>
          {t('emergency.call', {
            number: entry.phoneNumbers.map(phone => phone.number).join(' / '),
          })}{' '}
          · {t('content.mainland')}
        </IconText>
      )}
    </View>
  );
}

function EmergencyHeader({ emergency }: { emergency: EmergencyScenario }): ReactNode {
  const t = useTranslator();
  const { colors } = useCardTokens();
  const padding = { paddingHorizontal: toPoints(CARD_MARGIN), paddingTop: toPoints(52) };
  return (
    <View>
      <View
        style={[
          padding,
          { gap: toPoints(28), paddingBottom: toPoints(28), backgroundColor: colors.emergency },
        ]}
      >
        <IconText icon="warning" variant="subheading" weight="bold" color="onEmergency">
          {t('emergency.banner')}
        </IconText>
        <PhoneNumberRow phoneNumbers={emergency.phoneNumbers} isOnBanner />
      </View>
      <View style={padding}>
        <CardTitle entry={emergency} color="foreground" overlineColor="accent" />
      </View>
    </View>
  );
}

interface CardTitleProps {
  entry: ContentEntry;
  color: CardColorName;
  overlineColor: CardColorName;
}

function CardTitle({ entry, color, overlineColor }: CardTitleProps): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const topic = t(`topics.${getEntryTopic(library, entry)}`);
  const category =
    entry.type === 'item'
      ? getChapter(library, entry.chapterId).title
      : t(`content.${isEmergency(entry) ? 'emergency' : entry.type}`);
  return (
    <View style={{ gap: toPoints(20) }}>
      <IconText
        icon={getEntryIcon(library, entry)}
        variant="label"
        weight="semibold"
        color={overlineColor}
      >
        {topic} · {category}
      </IconText>
      <View className="flex-row flex-wrap">
        {getEntryTitle(entry)
          .split(CLAUSE_END_PATTERN)
          .map((clause, index) => (
            <CardText key={index} variant="title" weight="bold" color={color} className="shrink">
              {clause}
            </CardText>
          ))}
      </View>
    </View>
  );
}
