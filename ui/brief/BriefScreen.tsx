import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrief, type BriefState } from '../../state/brief/brief';
import { createThemedStyles, spacing } from '../../theme';
import { HeroStatusBar } from '../HeroStatusBar';
import { TopStoriesCard } from '../news/TopStoriesCard';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { BriefFeedback } from './BriefFeedback';
import { BriefHeader, HERO_OVERLAP } from './BriefHeader';
import { BriefSections } from './BriefSections';
import { RegenerateButton } from './RegenerateButton';

function StatusNotice({ state }: { state: BriefState }) {
  const { t } = useTranslation(['brief', 'common']);
  const { status, isOffline, isRetrying, retry } = state;
  if (isOffline) return <Notice icon="cloudSlash" message={t('offline')} />;
  if (status === 'ready') return null;
  if (status === 'generating')
    return <Notice tone="accent" icon="sparkle" message={t('generating')} />;
  const action = { label: t(isRetrying ? 'retrying' : 'common:retry'), onPress: retry };
  return <Notice message={t('unavailable')} action={action} />;
}

function BriefBody({ state }: { state: BriefState }) {
  const brief = state.saved?.brief;
  if (!brief) return state.status === 'generating' ? <BriefSections /> : <TopStoriesCard />;
  return (
    <>
      <BriefSections brief={brief} />
      <BriefFeedback key={brief.id} briefId={brief.id} />
      <RegenerateButton state={state} />
    </>
  );
}

export function BriefScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const state = useBrief();
  return (
    <>
      <HeroStatusBar />
      <Screen fullBleed testID="brief-screen">
        <BriefHeader state={state} notice={<StatusNotice state={state} />} />
        <View style={styles.body}>
          <BriefBody state={state} />
        </View>
      </Screen>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  body: {
    gap: spacing.cardGap,
    marginTop: -(HERO_OVERLAP + spacing.cardGap),
    paddingHorizontal: spacing.lg,
  },
  // Keeps the light status bar icons legible once the hero has scrolled away.
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.gradients.hero.colors[0],
  },
}));
