import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TOOLS = [
  { key: 'directory', icon: 'siren' },
  { key: 'notices', icon: 'megaphone' },
] as const;

/** Links to the moderators' other screens. */
export function ModerationTools() {
  const { t } = useTranslation('moderation');
  const router = useRouter();
  return (
    <View style={styles.tools}>
      {TOOLS.map(({ key, icon }) => (
        <Card
          key={key}
          aria-label={t(`tools.${key}`)}
          onPress={() => router.push(`/moderation/${key}`)}
          style={styles.tool}
        >
          <Icon name={icon} color="accent" weight="duotone" />
          <Text variant="control" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
            {t(`tools.${key}`)}
          </Text>
          <Icon name="caretRight" size={13} color="muted" weight="bold" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  tool: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touchTarget,
    padding: spacing.md,
  },
  label: { flex: 1 },
});
