import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../state/session';
import { useWriteReporter } from '../../state/storedValue';
import { ConfirmDialog } from '../ConfirmDialog';
import { Row } from '../Row';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { manager } = useSession();
  const reportWrite = useWriteReporter();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row icon="signOut" label={t('signOut.label')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.label')}
        onConfirm={() => reportWrite(manager.signOut())}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
