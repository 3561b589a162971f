import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** Why the last request failed; shown above the Save button. */
  error?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for the enclosing Formik form. It is open while mounted and asks before losing input. */
export function FormSheet({ error, submitLabel, onClose, children, ...titles }: FormSheetProps) {
  const { t } = useTranslation();
  const { dirty, isSubmitting, handleSubmit } = useFormikContext();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      {...titles}
      visible
      onDismiss={dirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <Button
            label={submitLabel ?? t('save')}
            loading={isSubmitting}
            onPress={() => handleSubmit()}
          />
        </>
      }
    >
      {children}
      {/* iOS presents a second modal only from inside the first. */}
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={onClose}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
