import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useField } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PHOTO_MEDIA_TYPE } from '../../core/business/photo';
import type { PostDraftHandle } from '../../state/business/postDraft';
import { useServices } from '../../state/services';
import { useApi } from '../../state/session';
import { createThemedStyles, radius, spacing, useAppTheme } from '../../theme';
import { Button } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PhotoFieldProps {
  draft: PostDraftHandle;
  /** The image that the edited post already has. */
  savedImageUrl?: string;
}

const PICKING_KEY = ['pickPhoto'];

/** True until the chosen photo is resized and in the draft, which can take seconds. */
export function useIsPickingPhoto(): boolean {
  return useIsMutating({ mutationKey: PICKING_KEY }) > 0;
}

function AddPhotoButton({ isLoading, onPress }: { isLoading: boolean; onPress: () => void }) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const { palette } = useAppTheme();
  return (
    <Touchable
      aria-label={t('photo.add')}
      disabled={isLoading}
      onPress={onPress}
      style={styles.add}
    >
      {isLoading ? (
        <ActivityIndicator color={palette.accent} />
      ) : (
        <Icon name="image" size={24} color="accent" weight="duotone" />
      )}
      <Text variant="control" color="accent">
        {t('photo.add')}
      </Text>
    </Touchable>
  );
}

/** A new photo goes to `draft`; `keepsImage` in the enclosing Formik form decides on the saved one. */
export function PhotoField({ draft, savedImageUrl }: PhotoFieldProps) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const api = useApi();
  const { photoPicker } = useServices();
  const [{ value: keepsImage }, , helpers] = useField<boolean>('keepsImage');
  const photoUri = useMemo(
    () => draft.photo && `data:${PHOTO_MEDIA_TYPE};base64,${draft.photo}`,
    [draft.photo],
  );
  const source =
    photoUri ?? (keepsImage && savedImageUrl ? api.getImageSource(savedImageUrl) : null);

  function replacePhoto(photo: string | null) {
    draft.savePhoto(photo);
    void helpers.setValue(false);
  }

  const picking = useMutation({
    mutationKey: PICKING_KEY,
    mutationFn: () => photoPicker.pickPhoto(),
    onSuccess: (photo) => photo && replacePhoto(photo),
  });
  const labelAction = (action: string) =>
    t('list.actionLabel', { action, title: t('photo.preview') });

  return (
    <Field label={t('photo.label')} error={picking.isError ? t('photo.failed') : undefined}>
      {source ? (
        <>
          <Image
            source={source}
            contentFit="contain"
            accessible
            accessibilityLabel={t('photo.preview')}
            style={styles.preview}
          />
          <View style={styles.actions}>
            <Button
              compact
              variant="outlined"
              icon="image"
              label={t('photo.change')}
              aria-label={labelAction(t('photo.change'))}
              loading={picking.isPending}
              onPress={() => picking.mutate()}
              style={styles.action}
            />
            <Button
              compact
              variant="outlined"
              icon="trash"
              label={t('photo.remove')}
              aria-label={labelAction(t('photo.remove'))}
              onPress={() => replacePhoto(null)}
              style={styles.action}
            />
          </View>
        </>
      ) : (
        <AddPhotoButton isLoading={picking.isPending} onPress={() => picking.mutate()} />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 72,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.field,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.control,
  },
  preview: { aspectRatio: 4 / 3, borderRadius: radius.image, backgroundColor: palette.control },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  action: { flex: 1, paddingHorizontal: spacing.sm },
}));
