import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, spacing } from '../theme';
import { palettes } from '../theme/palette';
import { useRequiredContext } from './context';

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
  isVisible: boolean;
}

const TOAST_DURATION_MS = 5000;
const LIGHT_TOAST_THEME = {
  colors: { inverseSurface: palettes.light.card, inverseOnSurface: palettes.light.heading },
};

const ToastContext = createContext<ShowToast | null>(null);

interface ToastProviderProps {
  children: ReactNode;
  /** `bottom` is above the tab bar or a pinned footer; `top` is white, to lie on a hero. */
  position?: 'top' | 'bottom';
}

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children, position = 'bottom' }: ToastProviderProps) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, action) => {
    // The toast is positioned at the bottom of the window, where an open keyboard would cover it.
    Keyboard.dismiss();
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action, isVisible: true }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          role="alert"
          visible={toast.isVisible}
          duration={TOAST_DURATION_MS}
          action={toast.action}
          onDismiss={() => setToast({ ...toast, isVisible: false })}
          wrapperStyle={position === 'top' ? { top: insets.top + size.topBar } : styles.wrapper}
          theme={position === 'top' ? LIGHT_TOAST_THEME : undefined}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns a stable function that shows an already translated message. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const styles = StyleSheet.create({
  wrapper: { bottom: size.tabBar + spacing.lg },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.tile },
});
