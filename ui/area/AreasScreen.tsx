import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AREA_COUNT, type Area } from '../../core/area';
import { useAreaActions, useAreaList } from '../../state/area';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { BackTopBar } from '../TopBar';
import { AreaConfirmation } from './AreaConfirmation';
import { AreaFinder } from './AreaFinder';
import { FinderHeading } from './FinderHeading';
import { SavedAreas } from './SavedAreas';

function AreasContent() {
  const { t } = useTranslation(['area', 'common']);
  const router = useRouter();
  const { areas } = useAreaList();
  const { saveArea, selectArea } = useAreaActions();
  const [editedArea, setEditedArea] = useState<Area | null>(null);

  if (editedArea) {
    return (
      <AreaConfirmation
        draft={editedArea}
        cancelLabel={t('common:cancel')}
        onCancel={() => setEditedArea(null)}
        onConfirm={(draft) => {
          saveArea(draft, editedArea);
          setEditedArea(null);
        }}
      />
    );
  }

  const savedAreas = (
    <SavedAreas
      onEdit={setEditedArea}
      onSelect={(area) => {
        selectArea(area);
        router.dismissTo('/');
      }}
    />
  );

  if (areas.length >= MAX_AREA_COUNT) {
    return (
      <>
        {savedAreas}
        <Notice tone="accent" message={t('saved.limitReached', { limit: MAX_AREA_COUNT })} />
      </>
    );
  }

  return (
    <AreaFinder
      introduction={
        <>
          {savedAreas}
          <FinderHeading title={t('saved.add')} />
        </>
      }
      onConfirm={(draft) => {
        saveArea(draft);
        router.dismissTo('/');
      }}
    />
  );
}

/** Area Setup for a resident who has an area: switch, edit, remove or add. */
export function AreasScreen() {
  const { t } = useTranslation('area');
  const caption = t('saved.count', { used: useAreaList().areas.length, limit: MAX_AREA_COUNT });
  return (
    <Screen testID="area-setup" header={<BackTopBar title={t('title')} caption={caption} />}>
      <AreasContent />
    </Screen>
  );
}
