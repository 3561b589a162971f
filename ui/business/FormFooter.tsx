import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsOffline } from '../../state/network';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineNotice } from './OfflineNotice';

interface FormFooterProps {
  label: string;
  /** The label of each field by its name, in the order of the form. */
  fieldLabels: Record<string, string>;
  /** Why the last request failed. */
  error?: string;
  loading: boolean;
  disabled?: boolean;
}

/** The enclosing Formik form's submit button. It names the invalid fields, which may be out of view. */
export function FormFooter({ fieldLabels, error, disabled, ...button }: FormFooterProps) {
  const { t } = useTranslation('business');
  const { submitCount, errors, handleSubmit } = useFormikContext();
  const isOffline = useIsOffline();
  const invalidLabels = Object.entries(fieldLabels)
    .filter(([name]) => name in errors)
    .map(([, label]) => label);
  const hasInvalidFields = submitCount > 0 && invalidLabels.length > 0;
  const message = hasInvalidFields ? t('checkFields', { fields: invalidLabels.join(', ') }) : error;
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
