import { FormikProvider, useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isApproved } from '../../core/business/postForm';
import {
  createProfileValues,
  PROFILE_LIMITS,
  toBusinessInput,
  validateProfile,
} from '../../core/business/profileForm';
import { useFieldErrorMessages, usePostErrorMessage } from '../../state/business/errorMessages';
import { useSaveBusiness, type MyBusiness } from '../../state/business/myBusiness';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { DiscardGuard } from '../DiscardDialog';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { FormTextField } from '../TextField';
import { BackTopBar } from '../TopBar';
import { BusinessLoader } from './BusinessLoader';
import { CategoryField } from './CategoryField';
import { FormFooter } from './FormFooter';
import { LocationField } from './LocationField';
import { useReturnToBusiness } from './useReturnToBusiness';

function ProfileForm({ business, posts }: MyBusiness) {
  const { t } = useTranslation(['business', 'posts', 'common']);
  const getErrorMessage = usePostErrorMessage();
  const { translateErrors, translateRefusal } = useFieldErrorMessages(PROFILE_LIMITS);
  const saving = useSaveBusiness();
  const form = useFormik({
    initialValues: createProfileValues(business),
    validate: (values) => translateErrors(validateProfile(values)),
    onSubmit: async (values, { setErrors }) =>
      saving.mutate(toBusinessInput(values), {
        onError: (error) => setErrors(translateRefusal(error)),
      }),
  });

  // Leaving waits for the render in which the discard guard is off.
  const showToast = useToast();
  const returnToBusiness = useReturnToBusiness();
  const handleSaved = useEffectEvent(() => {
    showToast(t('profile.saved'));
    returnToBusiness();
  });
  useEffect(() => {
    if (saving.isSuccess) handleSaved();
  }, [saving.isSuccess]);

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <BackTopBar
            title={t(business ? 'profile.editTitle' : 'profile.createTitle')}
            onBack={returnToBusiness}
          />
        }
        footer={
          <FormFooter
            label={t('common:save')}
            fieldLabels={{
              name: t('profile.name'),
              category: t('posts:category'),
              phone: t('profile.phone'),
              location: t('profile.location'),
            }}
            loading={saving.isPending}
            error={saving.isError ? getErrorMessage(saving.error) : undefined}
          />
        }
      >
        {posts.some(isApproved) && <Notice message={t('profile.reviewWarning')} />}
        <Card style={styles.fields}>
          <FormTextField
            name="name"
            label={t('profile.name')}
            characterLimit={PROFILE_LIMITS.name.max}
            autoCapitalize="words"
          />
          <CategoryField />
          <FormTextField
            name="phone"
            label={t('profile.phone')}
            hint={t('profile.phoneHint')}
            inputMode="tel"
            autoComplete="tel"
          />
          <LocationField />
        </Card>
      </Screen>
      <DiscardGuard hasChanges={form.dirty && !saving.isSuccess} />
    </FormikProvider>
  );
}

export function ProfileScreen() {
  return <BusinessLoader>{(data) => <ProfileForm {...data} />}</BusinessLoader>;
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
