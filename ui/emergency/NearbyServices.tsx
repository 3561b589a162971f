import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '../../core/area';
import {
  rankEntries,
  SERVICE_TYPES,
  type DirectoryEntry,
  type ServiceType,
} from '../../core/emergency/directory';
import { FALLBACK_NUMBERS } from '../../core/emergency/nationalNumbers';
import type { Point } from '../../core/geo';
import { useDistanceOrigin } from '../../state/emergency/directory';
import { RowGroup } from '../RowGroup';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { CallButton, ListRow } from './ListRow';
import { OriginBar } from './OriginBar';
import { SourceCredit } from './SourceCredit';
import { typeIcons } from './typeIcons';

const PREVIEW_ENTRY_COUNT = 2;

interface ServiceGroupProps {
  type: ServiceType;
  entries: DirectoryEntry[];
  origin: Point;
  onSelect: (entry: DirectoryEntry) => void;
}

function ServiceGroup({ type, entries, origin, onSelect }: ServiceGroupProps) {
  const { t } = useTranslation('emergency');
  const router = useRouter();
  const rankedEntries = useMemo(() => rankEntries(entries, type, origin), [entries, type, origin]);
  const total = rankedEntries.length;
  const fallbackLabel = t('list.callInstead', { phone: FALLBACK_NUMBERS[type] });
  const seeAllAction = {
    label: t('list.seeAll', { total }),
    onPress: () => router.push(`/emergency-numbers/${type}`),
  };
  return (
    <RowGroup
      testID={`emergency-${type}`}
      title={t(`types.${type}`)}
      icon={typeIcons[type]}
      action={total > PREVIEW_ENTRY_COUNT ? seeAllAction : undefined}
    >
      {rankedEntries.slice(0, PREVIEW_ENTRY_COUNT).map((ranked) => (
        <EntryRow key={ranked.entry.id} {...ranked} onPress={() => onSelect(ranked.entry)} />
      ))}
      {total === 0 && (
        <ListRow title={t('list.none')} caption={fallbackLabel}>
          <CallButton phone={FALLBACK_NUMBERS[type]} label={fallbackLabel} />
        </ListRow>
      )}
    </RowGroup>
  );
}

/** The nearest `entries` of each type, as siblings for a parent that spaces its children. */
export function NearbyServices({ area, entries }: { area: Area; entries: DirectoryEntry[] }) {
  const { point } = useDistanceOrigin(area);
  const [selectedEntry, setSelectedEntry] = useState<DirectoryEntry | null>(null);
  return (
    <>
      <OriginBar area={area} />
      {SERVICE_TYPES.map((type) => (
        <ServiceGroup
          key={type}
          type={type}
          entries={entries}
          origin={point}
          onSelect={setSelectedEntry}
        />
      ))}
      <SourceCredit entries={entries} />
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}
