import { useTranslation } from 'react-i18next';

import { getEntryName, type DirectoryEntry } from '../../../core/emergency/directory';
import { formatPhone } from '../../../core/phone';
import { useDirectoryEdit } from '../../../state/emergency/editor';
import { useErrorMessage } from '../../../state/errorMessage';
import { useLanguage } from '../../../state/language';
import { useToast } from '../../../state/toast';
import { RoundButton } from '../../RoundButton';
import { CheckChip } from '../CheckChip';
import { CallButton, joinCaption, ListRow } from '../ListRow';

export function EditorRow({ entry, onPress }: { entry: DirectoryEntry; onPress: () => void }) {
  const { t } = useTranslation(['directoryEditor', 'emergency']);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const check = useDirectoryEdit('check_directory_entry');
  const name = getEntryName(entry, useLanguage());
  const phoneText = entry.phone ? formatPhone(entry.phone) : t('emergency:entry.noPhone');

  function markChecked() {
    check.mutateAsync({ path: { id: entry.id } }).then(
      () => showToast(t('checked', { name })),
      (error: unknown) => showToast(getErrorMessage(error)),
    );
  }

  return (
    <ListRow
      title={name}
      caption={joinCaption(t(`emergency:types.${entry.type}`), phoneText)}
      chip={<CheckChip checkedAt={entry.checkedAt} />}
      onPress={onPress}
    >
      {entry.phone && <CallButton phone={entry.phone} label={t('emergency:call', { name })} />}
      <RoundButton
        icon="check"
        label={t('markChecked', { name })}
        disabled={check.isPending}
        onPress={markChecked}
      />
    </ListRow>
  );
}
