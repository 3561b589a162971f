import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { Text } from './Text';

interface ConfirmDialogProps extends ModalLayerProps {
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
}

/** Asks before an action. `children` appear under the message, for a field or an error. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalLayer visible={props.visible} title={props.title} onDismiss={props.onDismiss}>
      <Card padded={false} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="statistic">
            {props.title}
          </Text>
          <Text variant="secondary" color="body">
            {props.message}
          </Text>
          {props.children}
          <View style={styles.actions}>
            <Button
              variant={props.danger ? 'danger' : 'primary'}
              label={props.confirmLabel}
              loading={props.loading}
              disabled={props.confirmDisabled}
              onPress={props.onConfirm}
            />
            <Button
              variant="text"
              label={props.cancelLabel ?? t('cancel')}
              onPress={props.onDismiss}
            />
          </View>
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginVertical: 'auto',
    width: '88%',
    maxWidth: 380,
    maxHeight: '86%',
  },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
