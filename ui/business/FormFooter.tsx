import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsOffline } from '../../state/network';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineNotice } from './OfflineNotice';

interface FormFooterProps {
  label: string;
  /** Why the last request failed. */
  error?: string;
  loading: boolean;
  disabled?: boolean;
}

/** The enclosing Formik form's submit button. It also points to field errors that are scrolled out of view. */
export function FormFooter({ error, disabled, ...button }: FormFooterProps) {
  const { t } = useTranslation('business');
  const { submitCount, isValid, handleSubmit } = useFormikContext();
  const isOffline = useIsOffline();
  const message = submitCount > 0 && !isValid ? t('requestErrors.validation_failed') : error;
  return (
    <>
      <OfflineNotice />
      {message && !isOffline && <Notice tone="danger" message={message} />}
      <Button
        {...button}
        disabled={disabled || isOffline}
        onPress={() => {
          Keyboard.dismiss();
          handleSubmit();
        }}
      />
    </>
  );
}
