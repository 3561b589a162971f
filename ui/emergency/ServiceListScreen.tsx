import { Redirect, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayNames, type Area } from '../../core/area';
import {
  filterEntries,
  rankEntries,
  SERVICE_TYPES,
  type DirectoryEntry,
  type ServiceType,
} from '../../core/emergency/directory';
import { useAreaList } from '../../state/area';
import { useDistanceOrigin, useStoredDirectory } from '../../state/emergency/directory';
import { useLanguage } from '../../state/language';
import { spacing } from '../../theme';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { EmptyCard } from '../StateCard';
import { BackTopBar } from '../TopBar';
import { CardList } from './CardList';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { OriginBar } from './OriginBar';
import { SourceCredit } from './SourceCredit';
import { typeIcons } from './typeIcons';

const NO_ENTRIES: DirectoryEntry[] = [];

function ServiceList({ area, type }: { area: Area; type: ServiceType }) {
  const { t } = useTranslation('emergency');
  const { city } = getDisplayNames(area, useLanguage());
  const entries = useStoredDirectory(area)?.data.entries ?? NO_ENTRIES;
  const { point } = useDistanceOrigin(area);
  const [searchText, setSearchText] = useState('');
  const [selectedEntry, setSelectedEntry] = useState<DirectoryEntry | null>(null);
  const deferredText = useDeferredValue(searchText);
  const rankedEntries = useMemo(() => rankEntries(entries, type, point), [entries, type, point]);
  const matches = useMemo(
    () => filterEntries(rankedEntries, deferredText),
    [rankedEntries, deferredText],
  );

  const emptyState =
    rankedEntries.length === 0 ? (
      <EmptyCard icon={typeIcons[type]} title={t('list.none')} />
    ) : (
      <EmptyCard icon="magnifyingGlass" title={t('list.noMatch')} message={t('list.noMatchHint')} />
    );

  return (
    <Screen scrollable={false} header={<BackTopBar title={t(`types.${type}`)} caption={city} />}>
      <View style={styles.controls}>
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
        <OriginBar area={area} />
      </View>
      <CardList
        scrollResetKey={`${deferredText}/${point.lat}/${point.lon}`}
        items={matches}
        keyExtractor={({ entry }) => entry.id}
        renderRow={(ranked) => (
          <EntryRow {...ranked} onPress={() => setSelectedEntry(ranked.entry)} />
        )}
        emptyState={emptyState}
        footer={<SourceCredit entries={matches.map(({ entry }) => entry)} />}
      />
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </Screen>
  );
}

/** Every stored entry of the route's `type`. Needs no session. */
export function ServiceListScreen() {
  const parameters = useLocalSearchParams<{ type: string }>();
  const type = SERVICE_TYPES.find((candidate) => candidate === parameters.type);
  const area = useAreaList().current;
  return type && area ? (
    <ServiceList area={area} type={type} />
  ) : (
    <Redirect href="/emergency-numbers" />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.cardGap,
  },
});
