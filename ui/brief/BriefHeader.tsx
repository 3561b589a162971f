import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildSpokenText } from '../../core/brief/sentences';
import type { Brief } from '../../core/brief/storage';
import { formatLongDate } from '../../core/time';
import { useAreaNames } from '../../state/area';
import type { BriefState } from '../../state/brief/brief';
import { useSpeech } from '../../state/brief/speech';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import { Hero } from '../Hero';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { BackTopBar } from '../TopBar';
import { useBriefLabels } from './useBriefLabels';

/** How far the first card reaches into the hero. */
export const HERO_OVERLAP = 40;

function ListenButton({ brief }: { brief: Brief }) {
  const { t } = useTranslation('brief');
  const showToast = useToast();
  const showFailure = useCallback(() => showToast(t('listenFailed')), [showToast, t]);
  const text = buildSpokenText(brief, (name) => t(`sections.${name}`));
  const { isSpeaking, toggleSpeaking } = useSpeech(text, showFailure);
  return (
    <RoundButton
      icon={isSpeaking ? 'stop' : 'speakerHigh'}
      label={t(isSpeaking ? 'stopListening' : 'listen')}
      variant={isSpeaking ? 'accent' : 'onHero'}
      onPress={toggleSpeaking}
    />
  );
}

export function BriefHeader({ state, notice }: { state: BriefState; notice: ReactNode }) {
  const insets = useSafeAreaInsets();
  const areaName = useAreaNames().title;
  const now = useNow();
  const { title, generated } = useBriefLabels(state);
  const brief = state.saved?.brief;
  const date = formatLongDate(brief?.generatedAt ?? now, useLanguage());

  const caption = (
    <View style={styles.caption}>
      <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
        {`${areaName} · ${date}`}
      </Text>
      {generated && (
        <View style={styles.generated}>
          <Icon name="sparkle" size={14} color="onHeroAccent" weight="fill" />
          <Text variant="caption" color="onHeroAccent" style={styles.generatedText}>
            {generated}
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <Hero fullBleed style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <BackTopBar
        onHero
        title={title}
        caption={caption}
        actions={brief && <ListenButton key={brief.id} brief={brief} />}
      />
      <View style={styles.notice}>{notice}</View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: HERO_OVERLAP + spacing.md },
  notice: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
  caption: { gap: 2 },
  generated: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  generatedText: { flexShrink: 1 },
});
