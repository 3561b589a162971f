import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayNames, type PlaceNames } from '../../../core/area';
import { SERVICE_TYPES, type ServiceType } from '../../../core/emergency/directory';
import { MAX_ENTRY_NAME_LENGTH } from '../../../core/emergency/forms';
import { createId } from '../../../core/id';
import { useArea } from '../../../state/area';
import { useDirectorySearch } from '../../../state/emergency/editor';
import { useErrorMessage } from '../../../state/errorMessage';
import { useLanguage } from '../../../state/language';
import { spacing } from '../../../theme';
import { Pill } from '../../Pill';
import { PillRow } from '../../PillSwitcher';
import { LoadingCard } from '../../Placeholder';
import { RoundButton } from '../../RoundButton';
import { Screen } from '../../Screen';
import { SearchField } from '../../SearchField';
import { EmptyCard, ErrorCard } from '../../StateCard';
import { Text } from '../../Text';
import { BackTopBar } from '../../TopBar';
import { usePullToRefresh } from '../../usePullToRefresh';
import { CardList } from '../CardList';
import { CityPill } from './CityPill';
import { EditorRow } from './EditorRow';
import { EntryFormSheet, type EntryDraft } from './EntryFormSheet';

export function DirectoryEditorScreen() {
  const { t } = useTranslation(['directoryEditor', 'emergency']);
  const getErrorMessage = useErrorMessage();
  const [place, setPlace] = useState<PlaceNames>(useArea());
  const [searchText, setSearchText] = useState('');
  const [typeFilter, setTypeFilter] = useState<ServiceType>();
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  const { city, state } = getDisplayNames(place, useLanguage());
  const query = useDirectorySearch(place, searchText, typeFilter);
  const refreshControl = usePullToRefresh(query.refetch);
  const result = query.isError ? undefined : query.data;
  const addEntry = () => setDraft({ id: createId() });

  function renderEmptyState() {
    if (query.isError) {
      return (
        <ErrorCard
          message={getErrorMessage(query.error)}
          retrying={query.isFetching}
          onRetry={() => void query.refetch()}
        />
      );
    }
    if (query.isPending || query.isPlaceholderData) return <LoadingCard rowCount={4} />;
    const isFiltered = searchText.trim() !== '' || typeFilter !== undefined;
    return (
      <EmptyCard
        icon={isFiltered ? 'magnifyingGlass' : 'buildings'}
        title={isFiltered ? t('emergency:list.noMatch') : t('empty', { city })}
        message={isFiltered ? undefined : t('emptyHint')}
        action={{ label: t('add'), onPress: addEntry }}
      />
    );
  }

  const addButton = <RoundButton icon="plus" label={t('add')} onPress={addEntry} />;
  const footer = result?.hasMore ? (
    <Text variant="caption" align="center">
      {t('hasMore', { total: result.entries.length })}
    </Text>
  ) : undefined;

  return (
    <Screen
      scrollable={false}
      header={<BackTopBar title={t('title')} caption={`${city}, ${state}`} actions={addButton} />}
    >
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_ENTRY_NAME_LENGTH}
          loading={query.isPlaceholderData}
        />
        <PillRow>
          <CityPill place={place} onChange={setPlace} />
          {SERVICE_TYPES.map((type) => (
            <Pill
              key={type}
              label={t(`emergency:types.${type}`)}
              selected={type === typeFilter}
              onPress={() => setTypeFilter(type === typeFilter ? undefined : type)}
            />
          ))}
        </PillRow>
      </View>
      <CardList
        scrollResetKey={`${city}/${typeFilter}/${searchText}`}
        items={result?.entries ?? []}
        keyExtractor={({ id }) => id}
        renderRow={(entry) => (
          <EditorRow entry={entry} onPress={() => setDraft({ id: entry.id, entry })} />
        )}
        emptyState={renderEmptyState()}
        footer={footer}
        refreshControl={refreshControl}
      />
      {draft && (
        <EntryFormSheet
          {...draft}
          place={place}
          defaultType={typeFilter ?? 'police'}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
