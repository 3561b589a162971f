import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POST_LIMITS, RADIUS_OPTIONS_KM, type PostValues } from '../../core/business/postForm';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Field } from '../Field';
import { PillSwitcher } from '../PillSwitcher';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { FormTextField } from '../TextField';
import { CategoryField } from './CategoryField';
import { DateField } from './DateField';

interface PostFieldsProps {
  photoField: ReactNode;
  /** Ignores touches, because a change made while saving would not be sent. */
  isLocked: boolean;
}

const radiusOptions = RADIUS_OPTIONS_KM.map((value) => ({ value, label: String(value) }));

export function PostFields({ photoField, isLocked }: PostFieldsProps) {
  const { t } = useTranslation(['business', 'posts']);
  const { values, setFieldValue } = useFormikContext<PostValues>();
  return (
    <View style={[styles.sections, isLocked && styles.locked]}>
      <SegmentedControl
        label={t('post.kind')}
        options={[
          { value: 'offer', label: t('posts:kinds.offer'), icon: 'tag' },
          { value: 'event', label: t('posts:kinds.event'), icon: 'calendarStar' },
        ]}
        value={values.kind}
        onChange={(kind) => void setFieldValue('kind', kind)}
      />
      <Card style={styles.fields}>
        <FormTextField
          name="title"
          label={t('post.title')}
          placeholder={t(`post.titleExamples.${values.kind}`)}
          characterLimit={POST_LIMITS.title.max}
        />
        <FormTextField
          name="description"
          label={t('post.description')}
          placeholder={t('post.descriptionExample')}
          characterLimit={POST_LIMITS.description.max}
          multiline
        />
        <CategoryField />
        {photoField}
      </Card>
      <Card style={styles.fields}>
        <SectionHeader title={t('post.when')} icon="clock" />
        <DateField name="startDate" label={t('post.startDate')} />
        <DateField name="endDate" label={t('post.endDate')} />
      </Card>
      <Card style={styles.fields}>
        <SectionHeader title={t('post.where')} icon="mapPin" />
        <FormTextField
          name="address"
          label={t('post.address')}
          hint={t('post.addressHint')}
          characterLimit={POST_LIMITS.address.max}
          autoCapitalize="words"
        />
        <Field label={t('post.radius')} hint={t('post.radiusHint', { radiusKm: values.radiusKm })}>
          <PillSwitcher
            wrap
            label={t('post.radius')}
            options={radiusOptions}
            value={values.radiusKm}
            onChange={(radiusKm) => void setFieldValue('radiusKm', radiusKm)}
          />
        </Field>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.cardGap },
  locked: { pointerEvents: 'none' },
  fields: { gap: spacing.lg },
});
