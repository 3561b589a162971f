import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; loading?: boolean };
  testID?: string;
}

/** The content of an empty or error state, for use inside an existing card. */
export function StateMessage({ icon, tone, title, message, action, testID }: StateMessageProps) {
  return (
    <View testID={testID} style={styles.content}>
      <IconTile icon={icon} tone={tone} size={60} />
      <View style={styles.text}>
        <Text variant="headline" align="center">
          {title}
        </Text>
        {message && (
          <Text variant="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="outlined" compact {...action} />}
    </View>
  );
}

export function EmptyCard(props: StateMessageProps) {
  return (
    <Card>
      <StateMessage {...props} />
    </Card>
  );
}

interface ErrorCardProps extends Partial<Omit<StateMessageProps, 'action'>> {
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorCard({ onRetry, retrying, title, message, ...props }: ErrorCardProps) {
  const { t } = useTranslation();
  return (
    <EmptyCard
      icon="cloudSlash"
      tone="notice"
      title={title ?? t('loadFailed')}
      message={message ?? t('checkConnection')}
      action={{ label: t('retry'), onPress: onRetry, loading: retrying }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.cardGap, padding: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
