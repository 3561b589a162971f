import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StoryFilter } from '../../core/news/stories';
import { formatRelativeTime } from '../../core/time';
import { useArea, useAreaNames } from '../../state/area';
import { useLanguage } from '../../state/language';
import { hasNeighbourhood, type Headlines } from '../../state/news/headlines';
import { spacing } from '../../theme';
import type { IconName } from '../Icon';
import { PillSwitcher } from '../PillSwitcher';
import { RoundButton } from '../RoundButton';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { SettingsButton, TopBar } from '../TopBar';
import { OtherLanguageNotice } from './OtherLanguageNotice';

const MAX_SEARCH_LENGTH = 80;
/** A narrower screen omits the city and the filter icons, so that the last filter stays in view. */
const MIN_FULL_HEADER_WIDTH = 375;

const filterOptions: { value: StoryFilter; icon?: IconName; isScope?: boolean }[] = [
  { value: 'all' },
  { value: 'neighbourhood', icon: 'mapPin', isScope: true },
  { value: 'city', icon: 'buildings', isScope: true },
  { value: 'updates', icon: 'megaphone' },
];

interface NewsHeaderProps {
  headlines: Headlines;
  filter: StoryFilter;
  onFilterChange: (filter: StoryFilter) => void;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
}

/** Stays on one line, so that a refresh cannot change the header's height. */
function Caption({
  areaName,
  headlines: { query, now },
}: {
  areaName: string;
  headlines: Headlines;
}) {
  const { t } = useTranslation('news');
  const time = formatRelativeTime(query.dataUpdatedAt, now, useLanguage());
  return (
    <View style={styles.caption}>
      <Text variant="caption" numberOfLines={1} style={styles.areaName}>
        {areaName}
      </Text>
      {query.data && (
        <Text variant="caption" numberOfLines={1} style={styles.age}>
          {`· ${t('updated', { time })}`}
        </Text>
      )}
    </View>
  );
}

export function NewsHeader({
  headlines,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}: NewsHeaderProps) {
  const { t } = useTranslation('news');
  const hasScopes = hasNeighbourhood(useArea());
  const areaNames = useAreaNames();
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADER_WIDTH;
  const isSearching = searchText !== null;
  const options = filterOptions
    .filter(({ isScope }) => hasScopes || !isScope)
    .map(({ value, icon }) => ({
      value,
      icon: isNarrow ? undefined : icon,
      label: t(`filters.${value}`),
    }));

  return (
    <View>
      <TopBar
        title={t('title')}
        caption={
          <Caption areaName={isNarrow ? areaNames.title : areaNames.full} headlines={headlines} />
        }
        actions={
          <>
            <RoundButton
              icon={isSearching ? 'x' : 'magnifyingGlass'}
              label={t(isSearching ? 'closeSearch' : 'search')}
              onPress={() => onSearchTextChange(isSearching ? null : '')}
            />
            <SettingsButton />
          </>
        }
      />
      <View style={styles.controls}>
        {isSearching && (
          <SearchField
            autoFocus
            label={t('search')}
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        )}
        <PillSwitcher
          label={t('filterLabel')}
          options={options}
          value={filter}
          onChange={onFilterChange}
        />
        <OtherLanguageNotice headlines={headlines} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  areaName: { flexShrink: 1 },
  age: { flexShrink: 0, maxWidth: '70%' },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
