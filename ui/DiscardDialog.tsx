import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ visible, onDiscard, onDismiss }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={visible}
      danger
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}

/** Asks before Back, by button or gesture, leaves a screen that has unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
