import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REVIEW_QUEUES, type ReviewQueue } from '../../core/moderation';
import { useReviewQueue } from '../../state/moderation';
import { spacing } from '../../theme';
import { PillSwitcher } from '../PillSwitcher';
import { Screen } from '../Screen';
import { BackTopBar } from '../TopBar';
import { ModerationTools } from './ModerationTools';
import { ReviewList } from './ReviewList';

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const [queue, setQueue] = useState<ReviewQueue>('pending');
  const { counts, ...list } = useReviewQueue(queue);
  const options = REVIEW_QUEUES.map((value) => {
    const label = t(`queues.${value}`);
    const total = counts?.[value];
    return { value, label: total ? t('countedLabel', { label, total }) : label };
  });

  return (
    <Screen scrollable={false} header={<BackTopBar title={t('title')} />}>
      <View style={styles.controls}>
        <ModerationTools />
        <PillSwitcher
          label={t('sectionLabel')}
          options={options}
          value={queue}
          onChange={setQueue}
        />
      </View>
      <ReviewList key={queue} queue={queue} {...list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
