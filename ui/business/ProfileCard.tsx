import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Business } from '../../core/business/profileForm';
import { formatPhone } from '../../core/phone';
import { spacing } from '../../theme';
import { Hero } from '../Hero';
import { categoryStyles } from '../posts/categoryStyles';
import { RoundButton } from '../RoundButton';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { IconLabel } from './IconLabel';

export function ProfileCard({ business }: { business: Business }) {
  const { t } = useTranslation(['business', 'posts']);
  const router = useRouter();
  return (
    <Hero style={styles.hero}>
      <View style={styles.details}>
        <SectionHeader
          title={t(`posts:categories.${business.category}`)}
          icon={categoryStyles[business.category].icon}
          color="onHeroAccent"
        />
        <Text variant="lead" color="onHero">
          {business.name}
        </Text>
        <IconLabel icon="mapPin" text={business.locationLabel} color="onHeroMuted" />
        <IconLabel icon="phone" text={formatPhone(business.phone)} color="onHeroMuted" />
      </View>
      <RoundButton
        icon="pencilSimple"
        variant="onHero"
        label={t('profile.editTitle')}
        onPress={() => router.push('/business/profile')}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', gap: spacing.sm },
  details: { flex: 1, gap: 6 },
});
