import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getDisplayNames } from '../../core/area';
import { MAX_SEARCH_LENGTH, type Place } from '../../core/places';
import { useErrorMessage } from '../../state/errorMessage';
import { useLanguage } from '../../state/language';
import { usePlaceSearch } from '../../state/places';
import { LoadingCard } from '../Placeholder';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { EmptyCard, ErrorCard } from '../StateCard';

interface PlaceSearchProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onSelect: (place: Place) => void;
  /** What to do about a missing place; shown under the results, and when there are none. */
  missingPlaceHint: string;
  /** Shown in place of results until enough is typed. */
  idleContent?: ReactNode;
}

function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const { title, city, state } = getDisplayNames(place, useLanguage());
  const isCity = place.kind === 'city';
  return (
    <Row
      icon={isCity ? 'buildings' : 'mapPin'}
      label={title}
      hint={isCity ? state : `${city}, ${state}`}
      onPress={onPress}
    />
  );
}

/** The search field and its results, as siblings for a parent that spaces its children. */
export function PlaceSearch(props: PlaceSearchProps) {
  const { searchText, onChangeSearchText, onSelect, missingPlaceHint, idleContent } = props;
  const { t } = useTranslation('area');
  const getErrorMessage = useErrorMessage();
  const { query, isActive, isSearching } = usePlaceSearch(searchText);

  function renderResults() {
    if (!isActive) return idleContent;
    if (query.data?.length) {
      return (
        <RowGroup testID="place-results" footer={missingPlaceHint}>
          {query.data.map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(place);
              }}
            />
          ))}
        </RowGroup>
      );
    }
    if (isSearching) return <LoadingCard rowCount={2} />;
    if (query.isError) {
      return (
        <ErrorCard
          title={t('search.failed')}
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      );
    }
    return (
      <EmptyCard icon="magnifyingGlass" title={t('search.empty')} message={missingPlaceHint} />
    );
  }

  return (
    <>
      <SearchField
        label={t('search.label')}
        value={searchText}
        onChangeText={onChangeSearchText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="words"
        loading={isSearching}
      />
      {renderResults()}
    </>
  );
}
