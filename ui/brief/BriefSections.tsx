import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  SECTION_NAMES,
  type BriefHeadline,
  type BriefSentence,
  type SectionName,
} from '../../core/brief/sentences';
import type { Brief } from '../../core/brief/storage';
import { useOpenArticle } from '../../state/news/openArticle';
import { size, spacing, type Tone } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { PlaceholderRows } from '../Placeholder';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const sectionTiles: Record<SectionName, { icon: IconName; tone: Tone }> = {
  news: { icon: 'newspaper', tone: 'accent' },
  weather: { icon: 'sun', tone: 'notice' },
  events: { icon: 'ticket', tone: 'violet' },
};

interface LinkedSentenceProps {
  text: string;
  linkLabel: string;
  icon: IconName;
  onPress: () => void;
}

function LinkedSentence({ text, linkLabel, icon, onPress }: LinkedSentenceProps) {
  return (
    <Touchable
      role="link"
      aria-label={`${text} ${linkLabel}`}
      onPress={onPress}
      style={styles.link}
    >
      <Text>{text}</Text>
      <View style={styles.linkLabel}>
        <Text variant="chip" color="accent" numberOfLines={1} style={styles.linkText}>
          {linkLabel}
        </Text>
        <Icon name={icon} size={12} color="accent" weight="bold" />
      </View>
    </Touchable>
  );
}

function NewsSentence({ text, headline }: { text: string; headline?: BriefHeadline }) {
  const openArticle = useOpenArticle();
  if (!headline) return <Text>{text}</Text>;
  return (
    <LinkedSentence
      text={text}
      linkLabel={headline.sourceName}
      icon="arrowSquareOut"
      onPress={() => openArticle(headline)}
    />
  );
}

function EventSentence({ text, sourceIds: [postId] }: BriefSentence) {
  const { t } = useTranslation('brief');
  const router = useRouter();
  if (!postId) return <Text>{text}</Text>;
  return (
    <LinkedSentence
      text={text}
      linkLabel={t('eventDetails')}
      icon="caretRight"
      onPress={() => router.push(`/posts/${postId}`)}
    />
  );
}

function renderSections({ sections, headlines }: Brief): Record<SectionName, ReactNode> {
  return {
    news: sections.news.map(({ text, sourceIds }, index) => (
      <NewsSentence
        key={index}
        text={text}
        headline={headlines.find(({ id }) => id === sourceIds[0])}
      />
    )),
    weather: <Text>{sections.weather.map(({ text }) => text).join(' ')}</Text>,
    events: sections.events.map((sentence, index) => <EventSentence key={index} {...sentence} />),
  };
}

/** The reading card. Without `brief`, its sections hold placeholders. */
export function BriefSections({ brief }: { brief?: Brief }) {
  const { t } = useTranslation('brief');
  const contents = brief && renderSections(brief);
  return (
    <Card testID={brief && 'brief-text'} style={styles.card}>
      {SECTION_NAMES.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <View style={styles.section}>
            <View style={styles.heading}>
              <IconTile {...sectionTiles[name]} size={30} weight="fill" />
              <Text role="heading" variant="headline">
                {t(`sections.${name}`)}
              </Text>
            </View>
            {contents?.[name] ?? <PlaceholderRows />}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  section: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  link: { minHeight: size.touchTarget, gap: 2 },
  linkLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  linkText: { flexShrink: 1 },
});
