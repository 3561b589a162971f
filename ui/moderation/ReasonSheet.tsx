import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../core/http';
import { REASON_LIMITS, type ActionWithReason, type ReviewItem } from '../../core/moderation';
import { findLengthError } from '../../core/validation';
import { useFieldErrorMessages, usePostErrorMessage } from '../../state/business/errorMessages';
import { useDecidePost } from '../../state/moderation';
import { useToast } from '../../state/toast';
import { FormSheet } from '../FormSheet';
import { PillSwitcher } from '../PillSwitcher';
import { FormTextField } from '../TextField';

const PRESET_KEYS = ['unclear', 'misleading', 'prohibited', 'duplicate'] as const;

interface ReasonSheetProps {
  post: ReviewItem['post'];
  action: ActionWithReason;
  onClose: () => void;
}

export function ReasonSheet({ post, action, onClose }: ReasonSheetProps) {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const getErrorMessage = usePostErrorMessage();
  const limit = REASON_LIMITS[action];
  const { translateErrors } = useFieldErrorMessages({ reason: limit });
  const decision = useDecidePost();

  function closeWithToast(message: string) {
    onClose();
    showToast(message);
  }

  const form = useFormik({
    initialValues: { reason: '' },
    validate: ({ reason }) => translateErrors({ reason: findLengthError(reason, limit) }),
    onSubmit: ({ reason }, { setSubmitting }) =>
      decision.mutate(
        { post, action, reason },
        {
          onSuccess: () => closeWithToast(t(`results.${action}`)),
          onError(error) {
            // The reviewed revision is gone, so a retry could never succeed.
            if (hasStatus(error, 409) || hasStatus(error, 404))
              closeWithToast(getErrorMessage(error));
            else setSubmitting(false);
          },
        },
      ),
  });
  const presets = PRESET_KEYS.map((key) => t(`reason.presets.${key}`));

  return (
    <FormikProvider value={form}>
      <FormSheet
        title={t(`reason.titles.${action}`)}
        subtitle={post.title}
        submitLabel={t(`actions.${action}`)}
        error={decision.isError ? getErrorMessage(decision.error) : undefined}
        onClose={onClose}
      >
        <PillSwitcher
          wrap
          label={t('reason.presetsLabel')}
          options={presets.map((text) => ({ value: text, label: text }))}
          value={form.values.reason}
          onChange={(reason) => void form.setFieldValue('reason', reason)}
        />
        <FormTextField
          name="reason"
          label={t(`reason.labels.${action}`)}
          hint={t('reason.hint')}
          characterLimit={limit.max}
          multiline
        />
      </FormSheet>
    </FormikProvider>
  );
}
