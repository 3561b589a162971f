import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMERGENCY_NUMBER, HELPLINES, PINNED_NUMBERS } from '../../core/emergency/nationalNumbers';
import { useDialler } from '../../state/externalApps';
import { createThemedStyles, radius, spacing, useAppTheme } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Hero } from '../Hero';
import { Icon, type IconName } from '../Icon';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallButton, ListRow } from './ListRow';

const pinnedIcons: Record<(typeof PINNED_NUMBERS)[number]['id'], IconName> = {
  police: 'policeCar',
  fire: 'fireTruck',
  maternity: 'baby',
  ambulance: 'ambulance',
};

export function EmergencyHero() {
  const { t } = useTranslation('emergency');
  const { palette } = useAppTheme();
  const styles = useStyles();
  const dial = useDialler();
  return (
    <Hero
      gradient="emergency"
      aria-label={t('callNumber', { phone: EMERGENCY_NUMBER, name: t('anyEmergency') })}
      onPress={() => dial(EMERGENCY_NUMBER)}
      style={styles.hero}
    >
      <View style={styles.heroText}>
        <Text variant="eyebrow" color="onHero">
          {t('anyEmergency')}
        </Text>
        <Text variant="reading" color="onHero">
          {EMERGENCY_NUMBER}
        </Text>
        <Text variant="control" weight="regular" color="onHero">
          {t('anyEmergencyHint')}
        </Text>
      </View>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon
            name="phoneCall"
            size={30}
            weight="fill"
            tintColor={palette.gradients.emergency.colors[0]}
          />
        </View>
      </View>
    </Hero>
  );
}

export function PinnedNumbers() {
  const { t } = useTranslation('emergency');
  const styles = useStyles();
  const dial = useDialler();
  return (
    <Card padded={false} style={styles.cells}>
      {PINNED_NUMBERS.map(({ id, phone }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider vertical style={styles.cellDivider} />}
          <Touchable
            aria-label={t('callNumber', { phone, name: t(`pinned.${id}`) })}
            onPress={() => dial(phone)}
            style={styles.cell}
          >
            <Icon name={pinnedIcons[id]} size={26} color="danger" weight="duotone" />
            <Text variant="statistic">{phone}</Text>
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.1}>
              {t(`pinned.${id}`)}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

export function Helplines() {
  const { t } = useTranslation('emergency');
  return (
    <RowGroup title={t('helplines.title')} icon="phoneCall">
      {HELPLINES.map(({ id, phone }) => (
        <ListRow key={id} title={t(`helplines.${id}`)} caption={phone}>
          <CallButton
            phone={phone}
            label={t('callNumber', { phone, name: t(`helplines.${id}`) })}
          />
        </ListRow>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  heroText: { flex: 1 },
  halo: { padding: 9, borderRadius: radius.pill, backgroundColor: palette.heroControl },
  disc: { padding: 18, borderRadius: radius.pill, backgroundColor: palette.onHero },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 13 },
  cellDivider: { marginVertical: spacing.cardGap },
}));
