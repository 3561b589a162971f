import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function OfflineCaption() {
  const { t } = useTranslation('emergency');
  return (
    <View style={styles.caption}>
      <Icon name="checkCircle" size={15} color="success" weight="fill" />
      <Text variant="caption" style={styles.text}>
        {t('worksOffline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
