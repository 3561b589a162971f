import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppTheme } from '../theme';

export interface ModalLayerProps {
  visible: boolean;
  title: string;
  /** Called for Android Back and a tap on the scrim. */
  onDismiss: () => void;
  children?: ReactNode;
}

/** The window and scrim under a sheet or dialog. Its content stays above the keyboard. */
export function ModalLayer({ visible, title, onDismiss, children }: ModalLayerProps) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={onDismiss}
            style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
