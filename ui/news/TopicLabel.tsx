import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '../../core/news/stories';
import { useAppTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const topicStyles: Record<Topic, { icon: IconName; tone: Tone }> = {
  water: { icon: 'drop', tone: 'accent' },
  power: { icon: 'lightning', tone: 'notice' },
  traffic: { icon: 'trafficCone', tone: 'notice' },
  weather: { icon: 'umbrella', tone: 'violet' },
  safety: { icon: 'warning', tone: 'danger' },
};

/** The kind of disruption, above a headline's title. */
export function TopicLabel({ topic }: { topic: Topic }) {
  const { t } = useTranslation('news');
  const { icon, tone } = topicStyles[topic];
  const color = useAppTheme().palette.tones[tone].text;
  return (
    <View style={styles.label}>
      <Icon name={icon} size={15} tintColor={color} weight="fill" />
      <Text variant="chip" style={{ color }}>
        {t(`topics.${topic}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: -2 },
});
