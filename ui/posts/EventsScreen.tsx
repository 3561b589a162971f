import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostFilter } from '../../core/posts';
import { useAreaNames } from '../../state/area';
import { RoundButton } from '../RoundButton';
import { Screen } from '../Screen';
import { SettingsButton, TopBar } from '../TopBar';
import { PostFilters } from './PostFilters';
import { PostList } from './PostList';

export function EventsScreen() {
  const { t } = useTranslation(['posts', 'common']);
  const router = useRouter();
  const { title } = useAreaNames();
  const [filter, setFilter] = useState<PostFilter>({ kind: 'event' });
  const actions = (
    <>
      <RoundButton
        icon="storefront"
        label={t('empty.action')}
        onPress={() => router.push('/business')}
      />
      <SettingsButton />
    </>
  );
  return (
    <Screen
      testID="events-screen"
      scrollable={false}
      header={
        <TopBar
          title={t('common:tabs.events')}
          caption={t('around', { area: title })}
          actions={actions}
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
