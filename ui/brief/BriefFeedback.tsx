import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../core/api/types';
import { useBriefFeedback } from '../../state/brief/feedback';
import { useIsOffline } from '../../state/network';
import { spacing } from '../../theme';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const REASONS: Schemas['BriefFeedbackReason'][] = [
  'inaccurate',
  'irrelevant',
  'unclear',
  'offensive',
  'other',
];

/** A thumbs-down is stored at once; the sheet that follows can add a reason to it. */
export function BriefFeedback({ briefId }: { briefId: string }) {
  const { t } = useTranslation('brief');
  const isOffline = useIsOffline();
  const { isHelpful, rateBrief } = useBriefFeedback(briefId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const renderThumb = (value: boolean) => (
    <RoundButton
      role="radio"
      aria-checked={isHelpful === value}
      icon={value ? 'thumbsUp' : 'thumbsDown'}
      label={t(value ? 'feedback.helpful' : 'feedback.unhelpful')}
      variant={isHelpful === value ? 'accent' : 'plain'}
      disabled={isOffline}
      onPress={() => {
        rateBrief({ isHelpful: value });
        setIsSheetVisible(!value);
      }}
    />
  );

  return (
    <View style={styles.row}>
      <Text variant="control" aria-live="polite" style={styles.question}>
        {t(isHelpful === undefined ? 'feedback.question' : 'feedback.thanks')}
      </Text>
      {renderThumb(true)}
      {renderThumb(false)}
      <Sheet
        visible={isSheetVisible}
        title={t('feedback.reasonTitle')}
        subtitle={t('feedback.reasonHint')}
        padded={false}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {REASONS.map((reason) => (
          <Row
            key={reason}
            label={t(`feedback.reasons.${reason}`)}
            trailing={null}
            onPress={() => {
              setIsSheetVisible(false);
              rateBrief({ isHelpful: false, reason });
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
  question: { flex: 1 },
});
