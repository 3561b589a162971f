import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../Text';

/** `progress` is from 0 to 1. */
export function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const label = t('photo.uploading', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
  track: { borderRadius: radius.pill, backgroundColor: palette.divider },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
