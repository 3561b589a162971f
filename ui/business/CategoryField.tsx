import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES, type Category } from '../../core/posts';
import { ChoiceSheet } from '../ChoiceSheet';
import { categoryStyles } from '../posts/categoryStyles';
import { SelectField } from '../SelectField';

/** Bound to `category` in the enclosing Formik form. */
export function CategoryField() {
  const { t } = useTranslation(['posts', 'business']);
  const [{ value }, meta, helpers] = useField<Category | null>('category');
  const [isOpen, setIsOpen] = useState(false);
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    icon: categoryStyles[category].icon,
  }));
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        label={t('category')}
        text={selected?.label ?? t('business:profile.chooseCategory')}
        isEmpty={!selected}
        icon={selected?.icon}
        error={meta.touched ? meta.error : undefined}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        label={t('category')}
        options={options}
        value={value}
        onChange={(category) => void helpers.setValue(category)}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
