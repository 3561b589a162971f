import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES, type PostFilter } from '../../core/posts';
import { spacing } from '../../theme';
import { ChoiceSheet } from '../ChoiceSheet';
import { Pill } from '../Pill';
import { PillRow } from '../PillSwitcher';
import { SegmentedControl } from '../SegmentedControl';
import { categoryStyles } from './categoryStyles';

const PERIODS = ['today', 'week'] as const;
const ALL_CATEGORIES = 'all';

interface PostFiltersProps {
  filter: PostFilter;
  onChange: (filter: PostFilter) => void;
}

function CategoryFilter({ filter, onChange }: PostFiltersProps) {
  const { t } = useTranslation('posts');
  const [isOpen, setIsOpen] = useState(false);
  const categoryOptions = CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: categoryStyles[value].icon,
  }));
  return (
    <>
      <Pill
        role="button"
        icon="slidersHorizontal"
        label={filter.category ? t(`categories.${filter.category}`) : t('category')}
        selected={filter.category !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        label={t('category')}
        options={[
          { value: ALL_CATEGORIES, label: t('allCategories'), icon: 'slidersHorizontal' },
          ...categoryOptions,
        ]}
        value={filter.category ?? ALL_CATEGORIES}
        onChange={(value) =>
          onChange({ ...filter, category: value === ALL_CATEGORIES ? undefined : value })
        }
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

export function PostFilters({ filter, onChange }: PostFiltersProps) {
  const { t } = useTranslation('posts');
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('kindLabel')}
        options={[
          { value: 'event', label: t('lists.event'), icon: 'calendarStar' },
          { value: 'offer', label: t('lists.offer'), icon: 'tag' },
        ]}
        value={filter.kind ?? 'event'}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <PillRow>
        <CategoryFilter filter={filter} onChange={onChange} />
        {PERIODS.map((period) => {
          const isSelected = filter.period === period;
          return (
            <Pill
              key={period}
              label={t(`periods.${period}`)}
              icon={isSelected ? 'check' : undefined}
              selected={isSelected}
              onPress={() => onChange({ ...filter, period: isSelected ? undefined : period })}
            />
          );
        })}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 6 },
});
