import { useTranslation } from 'react-i18next';

import { useArea, useAreaNames } from '../../state/area';
import { useDirectoryDownload } from '../../state/emergency/directory';
import { useMapsApp } from '../../state/externalApps';
import { Icon } from '../Icon';
import { LoadingCard } from '../Placeholder';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { EmptyCard, ErrorCard } from '../StateCard';
import { NearbyServices } from './NearbyServices';
import { typeIcons } from './typeIcons';

const MAP_SEARCH_TYPES = ['police', 'hospital', 'fire'] as const;

function MapSearches() {
  const { t } = useTranslation('emergency');
  const mapsApp = useMapsApp();
  return (
    <RowGroup title={t('missing.findInMaps')} icon="mapPin">
      {MAP_SEARCH_TYPES.map((type) => (
        <Row
          key={type}
          icon={typeIcons[type]}
          label={t(`missing.${type}`)}
          trailing={<Icon name="arrowSquareOut" size={17} color="muted" />}
          // Places in India are categorized in English in every maps app.
          onPress={() => mapsApp.searchNearby(t(`missing.${type}`, { lng: 'en' }))}
        />
      ))}
    </RowGroup>
  );
}

/** The directory of the current area's city, or what stands in for it. */
export function CityDirectory() {
  const { t } = useTranslation('emergency');
  const area = useArea();
  const { city } = useAreaNames();
  const { data, isPending, isFetching, refetch } = useDirectoryDownload(area);

  if (data?.entries.length) return <NearbyServices area={area} entries={data.entries} />;
  if (isPending) return <LoadingCard rowCount={3} />;
  return (
    <>
      {data ? (
        <EmptyCard
          icon="buildings"
          title={t('missing.empty', { city })}
          message={t('missing.emptyHint')}
        />
      ) : (
        <ErrorCard
          title={t('missing.failed', { city })}
          message={t('missing.failedHint')}
          retrying={isFetching}
          onRetry={() => void refetch()}
        />
      )}
      <MapSearches />
    </>
  );
}
