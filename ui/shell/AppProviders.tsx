import { QueryClientProvider } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { createI18n } from '../../core/translations';
import { useAppColorScheme } from '../../state/appearance';
import { useLanguage } from '../../state/language';
import { useNetworkMonitor } from '../../state/network';
import { createQueryClient } from '../../state/queryClient';
import { SessionProvider } from '../../state/session';
import { ToastProvider } from '../../state/toast';
import { createPaperTheme } from '../../theme';
import { renderPaperIcon } from '../Icon';

const PAPER_SETTINGS = { icon: renderPaperIcon };

/** Translations and theme: all that a screen without data needs. */
export function PresentationProviders({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const colorScheme = useAppColorScheme();
  const [i18n] = useState(() => createI18n(language));
  const theme = useMemo(() => createPaperTheme(colorScheme, language), [colorScheme, language]);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Every provider of the app. Device storage must be loaded first. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  // At the bottom of Welcome a toast would cover the sign-in button.
  const toastPosition = usePathname() === '/welcome' ? 'top' : 'bottom';
  useNetworkMonitor();
  return (
    <PresentationProviders>
      <QueryClientProvider client={queryClient}>
        <ToastProvider position={toastPosition}>
          <SessionProvider>{children}</SessionProvider>
        </ToastProvider>
      </QueryClientProvider>
    </PresentationProviders>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
