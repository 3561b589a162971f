import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayNames, type Area, type AreaTag } from '../../core/area';
import { useAreaActions, useAreaList } from '../../state/area';
import { useLanguage } from '../../state/language';
import { spacing } from '../../theme';
import type { IconName } from '../Icon';
import { RoundButton } from '../RoundButton';
import { CheckRow, Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

const areaTagIcons: Record<AreaTag, IconName> = {
  home: 'house',
  work: 'briefcase',
  parents: 'usersThree',
  other: 'mapPin',
};

interface AreaOptionsProps {
  area: Area;
  onEdit: (area: Area) => void;
}

function AreaOptions({ area, onEdit }: AreaOptionsProps) {
  const { t } = useTranslation('area');
  const { areas, primary } = useAreaList();
  const { setPrimaryArea, removeArea } = useAreaActions();
  const { full } = getDisplayNames(area, useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  const closeAndRun = (action: (area: Area) => void) => () => {
    setIsOpen(false);
    action(area);
  };

  return (
    <>
      <RoundButton
        icon="dotsThree"
        label={t('saved.options', { area: full })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={full} padded={false} onDismiss={() => setIsOpen(false)}>
        <Row icon="pencilSimple" label={t('saved.edit')} onPress={closeAndRun(onEdit)} />
        {area.id !== primary?.id && (
          <Row
            icon="bell"
            label={t('saved.makePrimary')}
            trailing={null}
            onPress={closeAndRun(setPrimaryArea)}
          />
        )}
        {areas.length > 1 && (
          <Row
            danger
            icon="trash"
            label={t('saved.remove')}
            trailing={null}
            onPress={closeAndRun(removeArea)}
          />
        )}
      </Sheet>
    </>
  );
}

interface SavedAreasProps extends Pick<AreaOptionsProps, 'onEdit'> {
  onSelect: (area: Area) => void;
}

export function SavedAreas({ onSelect, onEdit }: SavedAreasProps) {
  const { t } = useTranslation('area');
  const language = useLanguage();
  const { areas, current, primary } = useAreaList();

  function describeArea(area: Area): string {
    const isPrimary = areas.length > 1 && area.id === primary?.id;
    return [
      area.tag && area.tag !== 'other' && t(`tags.${area.tag}`),
      getDisplayNames(area, language).parent,
      isPrimary && t('saved.primary'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <RowGroup testID="saved-areas" title={t('saved.title')}>
      {areas.map((area) => (
        <View key={area.id} style={styles.row}>
          <View style={styles.choice}>
            <CheckRow
              icon={areaTagIcons[area.tag ?? 'other']}
              label={getDisplayNames(area, language).title}
              hint={describeArea(area)}
              checked={area.id === current?.id}
              onPress={() => onSelect(area)}
            />
          </View>
          <AreaOptions area={area} onEdit={onEdit} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  choice: { flex: 1 },
});
