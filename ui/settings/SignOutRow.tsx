import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactFlush } from '../../state/emergency/contacts';
import { useSession } from '../../state/session';
import { useWriteReporter } from '../../state/storedValue';
import { ConfirmDialog } from '../ConfirmDialog';
import { Row } from '../Row';

/** Signing out clears the device, so it first sends unsent changes, or asks about losing them. */
export function SignOutRow() {
  const { t } = useTranslation(['settings', 'emergency']);
  const { manager } = useSession();
  const reportWrite = useWriteReporter();
  const flush = useMutation({ mutationFn: useContactFlush() });
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = () => reportWrite(manager.signOut());

  function flushAndSignOut() {
    flush.mutate(undefined, {
      onSuccess(unsentCount) {
        if (unsentCount === 0) signOut();
      },
    });
  }

  function openDialog() {
    flush.reset();
    setIsConfirming(true);
  }

  function closeDialog() {
    // Resetting drops `onSuccess`, so a flush that ends after Cancel does not sign out.
    if (flush.isPending) flush.reset();
    setIsConfirming(false);
  }

  const dialogProps = flush.data
    ? {
        danger: true,
        title: t('emergency:unsent.title'),
        message: t('emergency:unsent.message', { count: flush.data }),
        confirmLabel: t('emergency:unsent.confirm'),
        onConfirm: signOut,
      }
    : {
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.label'),
        loading: flush.isPending,
        onConfirm: flushAndSignOut,
      };

  return (
    <>
      <Row icon="signOut" label={t('signOut.label')} onPress={openDialog} />
      <ConfirmDialog {...dialogProps} visible={isConfirming} onDismiss={closeDialog} />
    </>
  );
}
