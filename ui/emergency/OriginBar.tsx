import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayNames, type Area } from '../../core/area';
import { useDistanceOrigin } from '../../state/emergency/directory';
import { useLanguage } from '../../state/language';
import { spacing } from '../../theme';
import { LocationNotice } from '../area/LocationNotice';
import { Button } from '../Button';
import { Text } from '../Text';

/** Says where distances are measured from, and switches between `area` and the phone's position. */
export function OriginBar({ area }: { area: Area }) {
  const { t } = useTranslation('emergency');
  const { title } = getDisplayNames(area, useLanguage());
  const { isCurrentPosition, isLocating, failure, locate, resetToArea } = useDistanceOrigin(area);
  return (
    <>
      <View style={styles.bar}>
        <Text variant="caption" aria-live="polite" style={styles.label}>
          {isCurrentPosition ? t('origin.position') : t('origin.area', { area: title })}
        </Text>
        <Button
          compact
          variant="text"
          icon={isCurrentPosition ? 'mapPin' : 'crosshair'}
          label={t(isCurrentPosition ? 'origin.useArea' : 'origin.usePosition')}
          loading={isLocating}
          onPress={isCurrentPosition ? resetToArea : locate}
          style={styles.button}
        />
      </View>
      {failure && <LocationNotice failure={failure} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the gaps above and below.
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, paddingLeft: 6 },
  label: { flex: 1, paddingVertical: spacing.sm },
  button: { maxWidth: '68%', paddingHorizontal: 6 },
});
