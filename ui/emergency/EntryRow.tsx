import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEntryName, getEntryPoint, type RankedEntry } from '../../core/emergency/directory';
import { EMERGENCY_NUMBER } from '../../core/emergency/nationalNumbers';
import { formatDistance } from '../../core/formatDistance';
import { formatPhone } from '../../core/phone';
import { useDialler, useMapsApp } from '../../state/externalApps';
import { useLanguage } from '../../state/language';
import { createThemedStyles, radius, size } from '../../theme';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallButton, joinCaption, ListRow } from './ListRow';

/** Shows the number itself, so that nobody takes it for the number of the entry. */
function EmergencyCallButton() {
  const { t } = useTranslation('emergency');
  const styles = useStyles();
  const dial = useDialler();
  return (
    <Touchable
      aria-label={t('list.callInstead', { phone: EMERGENCY_NUMBER })}
      onPress={() => dial(EMERGENCY_NUMBER)}
      style={styles.target}
    >
      <View style={styles.circle}>
        <Text variant="control" weight="bold" color="danger" maxFontSizeMultiplier={1.3}>
          {EMERGENCY_NUMBER}
        </Text>
      </View>
    </Touchable>
  );
}

export function EntryRow({ entry, distanceKm, onPress }: RankedEntry & { onPress: () => void }) {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  const mapsApp = useMapsApp();
  const name = getEntryName(entry, language);
  const point = getEntryPoint(entry);
  const distance =
    distanceKm === null
      ? undefined
      : t('entry.distance', { distance: formatDistance(distanceKm, language) });

  if (entry.phone) {
    return (
      <ListRow title={name} caption={distance ?? formatPhone(entry.phone)} onPress={onPress}>
        <CallButton phone={entry.phone} label={t('call', { name })} />
      </ListRow>
    );
  }
  return (
    <ListRow title={name} caption={joinCaption(distance, t('entry.noPhone'))} onPress={onPress}>
      {point && (
        <RoundButton
          icon="arrowBendUpRight"
          label={t('entry.directionsTo', { name })}
          onPress={() => mapsApp.showPlace(point, name)}
        />
      )}
      <EmergencyCallButton />
    </ListRow>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { width: size.touchTarget, height: size.touchTarget, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.tones.danger.tint,
  },
}));
