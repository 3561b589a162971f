import { useTranslation } from 'react-i18next';

import type { ManagedPost } from '../../core/business/postForm';
import { useDeletePost } from '../../state/business/myBusiness';
import { useErrorMessage } from '../../state/errorMessage';
import { useToast } from '../../state/toast';
import { ConfirmDialog } from '../ConfirmDialog';
import { Notice } from '../Notice';

export function DeletePostDialog({ post, onClose }: { post: ManagedPost; onClose: () => void }) {
  const { t } = useTranslation(['business', 'common']);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeletePost();

  function handleDeleted() {
    onClose();
    showToast(t('deletion.done'));
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('deletion.title')}
      message={t('deletion.message', { title: post.title })}
      confirmLabel={t('common:delete')}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate(post.id, { onSuccess: handleDeleted })}
      onDismiss={onClose}
    >
      {deletion.isError && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
    </ConfirmDialog>
  );
}
