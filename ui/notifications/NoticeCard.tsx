import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CityNotice } from '../../core/notifications/notices';
import { formatTimestamp } from '../../core/time';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

interface NoticeCardProps {
  notice: CityNotice;
  title: string;
  texts: string[];
  /** Shown at the right of the expiry time. */
  action?: ReactNode;
}

export function NoticeCard({ notice, title, texts, action }: NoticeCardProps) {
  const { t } = useTranslation('notices');
  const expiry = formatTimestamp(notice.expiresAt, useNow(), useLanguage());
  return (
    <Card testID="city-notice" style={styles.card}>
      <SectionHeader icon="megaphone" color="danger" title={title} />
      {texts.map((text, index) => (
        <Text key={index} variant="headline">
          {text}
        </Text>
      ))}
      <View style={styles.footer}>
        <Text variant="caption" style={styles.expiry}>
          {t('until', { time: expiry })}
        </Text>
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  expiry: { flex: 1 },
});
