import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactType } from '../../core/emergency/contacts';
import type { FieldError } from '../../core/emergency/forms';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { PillSwitcher } from '../PillSwitcher';
import { FormTextField } from '../TextField';
import { typeIcons } from './typeIcons';

/** Returns a function that turns a rule's result into Formik's errors. */
export function useErrorTranslator() {
  const { t } = useTranslation('emergency');
  return (errors: Record<string, FieldError | undefined>): Record<string, string> =>
    Object.fromEntries(
      Object.entries(errors).flatMap(([name, error]) =>
        error ? [[name, t(`errors.${error}`)]] : [],
      ),
    );
}

export function TypeField({ types }: { types: readonly ContactType[] }) {
  const { t } = useTranslation('emergency');
  const [{ value }, , { setValue }] = useField<ContactType>('type');
  return (
    <Field label={t('fields.type')}>
      <PillSwitcher
        wrap
        label={t('fields.type')}
        options={types.map((type) => ({
          value: type,
          label: t(`types.${type}`),
          icon: typeIcons[type],
        }))}
        value={value}
        onChange={(type) => void setValue(type)}
      />
    </Field>
  );
}

export function PhoneField({ hint }: { hint?: string }) {
  const { t } = useTranslation('emergency');
  return (
    <FormTextField
      name="phone"
      label={t('fields.phone')}
      hint={hint}
      inputMode="tel"
      autoComplete="off"
    />
  );
}

interface DeleteButtonProps {
  label: string;
  /** What is deleted. */
  name: string;
  message: string;
  error?: string;
  isDeleting?: boolean;
  onDelete: () => void;
}

/** Asks before it calls `onDelete`. */
export function DeleteButton({
  label,
  name,
  message,
  error,
  isDeleting,
  onDelete,
}: DeleteButtonProps) {
  const { t } = useTranslation(['emergency', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        compact
        variant="outlined"
        icon="trash"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        danger
        title={t('deleteTitle', { name })}
        message={message}
        confirmLabel={t('common:delete')}
        loading={isDeleting}
        onConfirm={onDelete}
        onDismiss={() => setIsConfirming(false)}
      >
        {error && <Notice tone="danger" message={error} />}
      </ConfirmDialog>
    </>
  );
}
