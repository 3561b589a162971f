import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ToastProvider } from '../../state/toast';
import { EmergencyHero, PinnedNumbers } from '../emergency/NationalNumbers';
import { Screen } from '../Screen';
import { ErrorCard } from '../StateCard';
import { TopBar } from '../TopBar';
import { PresentationProviders } from './AppProviders';
import { SystemChrome } from './SystemChrome';

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['session', 'common']);
  return (
    <Screen header={<TopBar title={t('common:appName')} />}>
      <ErrorCard
        icon="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={onRetry}
      />
      <EmergencyHero />
      <PinnedNumbers />
    </Screen>
  );
}

/**
 * Replaces the root layout after a render error, so it brings its own providers. It shows the
 * national numbers, because an error that recurs on retry makes the Emergency tab unreachable.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <PresentationProviders>
      <SystemChrome />
      <ToastProvider>
        <CrashMessage onRetry={() => void retry()} />
      </ToastProvider>
    </PresentationProviders>
  );
}
