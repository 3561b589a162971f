import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDisplayNames, type PlaceNames } from '../../core/area';
import { createId } from '../../core/id';
import {
  NOTICE_DURATIONS_HOURS,
  NOTICE_LENGTH,
  validateNoticeTexts,
  type NoticeTexts,
} from '../../core/notifications/notices';
import { useArea } from '../../state/area';
import { useFieldErrorMessages } from '../../state/business/errorMessages';
import { useErrorMessage } from '../../state/errorMessage';
import { useLanguage } from '../../state/language';
import { useIsOffline } from '../../state/network';
import { useSendNotice } from '../../state/notifications/notices';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { DiscardGuard } from '../DiscardDialog';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { PillSwitcher } from '../PillSwitcher';
import { Screen } from '../Screen';
import { FormTextField } from '../TextField';
import { BackTopBar, useGoBack } from '../TopBar';
import { NoticeCityRow } from './NoticeCityRow';

interface NoticeValues extends NoticeTexts {
  place: PlaceNames;
  durationHours: number;
}

/** Validated values, with the id that makes sending them again harmless. */
interface Submission {
  id: string;
  values: NoticeValues;
}

const DEFAULT_DURATION_HOURS = 6;

function useNoticeForm(onSubmit: (values: NoticeValues) => void) {
  const { t } = useTranslation('notices');
  const area = useArea();
  const { translateErrors } = useFieldErrorMessages({
    textEn: NOTICE_LENGTH,
    textHi: NOTICE_LENGTH,
  });
  return useFormik<NoticeValues>({
    initialValues: { place: area, textEn: '', textHi: '', durationHours: DEFAULT_DURATION_HOURS },
    validate(values) {
      const codes = validateNoticeTexts(values);
      return codes.textEn === 'required' ? { textEn: t('textRequired') } : translateErrors(codes);
    },
    onSubmit: async (values) => onSubmit(values),
  });
}

export function NoticeComposerScreen() {
  const { t } = useTranslation('notices');
  const language = useLanguage();
  const isOffline = useIsOffline();
  const goBack = useGoBack();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sending = useSendNotice();
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const form = useNoticeForm((values) => {
    if (submission?.values !== values) setSubmission({ id: createId(), values });
    sending.reset();
    setIsConfirming(true);
  });

  function sendNotice({ id, values: { place, ...content } }: Submission) {
    const onSuccess = () => {
      setIsConfirming(false);
      showToast(t('send.done'));
      goBack();
    };
    sending.mutate({ topic: place, payload: { id, ...content } }, { onSuccess });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={<BackTopBar title={t('compose')} />}
        footer={
          <Button
            icon="megaphone"
            label={t('send.label')}
            disabled={isOffline}
            onPress={() => void form.submitForm()}
          />
        }
      >
        {isOffline && <Notice icon="cloudSlash" message={t('offline')} />}
        <NoticeCityRow
          place={form.values.place}
          onChange={(place) => void form.setFieldValue('place', place)}
        />
        <Card style={styles.fields}>
          <FormTextField
            multiline
            name="textEn"
            label={t('textEn')}
            characterLimit={NOTICE_LENGTH.max}
          />
          <FormTextField
            multiline
            name="textHi"
            label={t('textHi')}
            hint={t('textHint')}
            characterLimit={NOTICE_LENGTH.max}
          />
          <Field label={t('duration')}>
            <PillSwitcher
              wrap
              label={t('duration')}
              options={NOTICE_DURATIONS_HOURS.map((hours) => ({
                value: hours,
                label: t('hours', { hours }),
              }))}
              value={form.values.durationHours}
              onChange={(hours) => void form.setFieldValue('durationHours', hours)}
            />
          </Field>
        </Card>
      </Screen>
      <ConfirmDialog
        visible={isConfirming}
        title={t('send.title', { city: getDisplayNames(form.values.place, language).city })}
        message={t('send.message')}
        confirmLabel={t('send.confirm')}
        loading={sending.isPending}
        onConfirm={() => submission && sendNotice(submission)}
        onDismiss={() => setIsConfirming(false)}
      >
        {sending.error && <Notice tone="danger" message={getErrorMessage(sending.error)} />}
      </ConfirmDialog>
      <DiscardGuard hasChanges={form.dirty && !sending.isSuccess} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
