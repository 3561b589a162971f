import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostFilter } from '../../core/posts';
import { useAreaNames } from '../../state/area';
import { Screen } from '../Screen';
import { SettingsButton, TopBar } from '../TopBar';
import { PostFilters } from './PostFilters';
import { PostList } from './PostList';

export function EventsScreen() {
  const { t } = useTranslation(['posts', 'common']);
  const { title } = useAreaNames();
  const [filter, setFilter] = useState<PostFilter>({ kind: 'event' });
  return (
    <Screen
      testID="events-screen"
      scrollable={false}
      header={
        <TopBar
          title={t('common:tabs.events')}
          caption={t('around', { area: title })}
          actions={<SettingsButton />}
        />
      }
    >
      <PostFilters filter={filter} onChange={setFilter} />
      {/* A new filter starts a new list, scrolled to the top. */}
      <PostList
        key={JSON.stringify(filter)}
        filter={filter}
        onClearFilters={() => setFilter({ kind: filter.kind })}
      />
    </Screen>
  );
}
