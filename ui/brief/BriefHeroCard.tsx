import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrief, type BriefState } from '../../state/brief/brief';
import { spacing } from '../../theme';
import { Hero } from '../Hero';
import { Icon } from '../Icon';
import { PlaceholderBar } from '../Placeholder';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { useBriefLabels } from './useBriefLabels';

interface CardText {
  title: string;
  /** Absent while there is nothing to show yet. */
  sentence?: string;
  caption?: string;
  action?: string;
}

function useCardText(state: BriefState): CardText {
  const { t } = useTranslation('brief');
  const { title, generated } = useBriefLabels(state);
  const { status, saved } = state;
  if (saved) {
    const caption = status === 'generating' ? t('generating') : generated;
    return { title, sentence: saved.brief.opening.text, caption, action: t('read') };
  }
  if (status === 'generating') return { title, caption: t('generating') };
  if (status === 'offline') return { title, sentence: t('offline'), caption: t('offlineHint') };
  return { title, sentence: t('unavailable'), action: t('seeHeadlines') };
}

/** Home's hero: the brief's opening sentence. */
export function BriefHeroCard() {
  const router = useRouter();
  const { title, sentence, caption, action } = useCardText(useBrief());

  return (
    <Hero
      testID="brief-card"
      aria-label={[title, sentence, caption].filter(Boolean).join(', ')}
      onPress={() => router.push('/brief')}
      style={styles.hero}
    >
      <SectionHeader title={title} icon="sparkle" color="onHeroAccent" />
      {sentence ? (
        <Text variant="lead" color="onHero" numberOfLines={5}>
          {sentence}
        </Text>
      ) : (
        <View style={styles.placeholder}>
          <PlaceholderBar onHero height={17} />
          <PlaceholderBar onHero height={17} width="92%" />
          <PlaceholderBar onHero height={17} width="56%" />
        </View>
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="onHeroMuted" style={styles.caption}>
          {caption}
        </Text>
        {action && (
          <View style={styles.action}>
            <Text variant="control" color="onHeroAccent">
              {action}
            </Text>
            <Icon name="caretRight" size={14} color="onHeroAccent" weight="bold" />
          </View>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  placeholder: { gap: 10, paddingVertical: 5 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  caption: { flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
