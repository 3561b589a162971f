import { Formik, type FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';

import { getProblem } from '../../../core/api/problem';
import { getDisplayNames, type PlaceNames } from '../../../core/area';
import {
  SERVICE_TYPES,
  type DirectoryEntry,
  type ServiceType,
} from '../../../core/emergency/directory';
import {
  buildEntryInput,
  buildEntryValues,
  MAX_ADDRESS_LENGTH,
  MAX_ENTRY_NAME_LENGTH,
  validateEntry,
  type EntryValues,
} from '../../../core/emergency/forms';
import { hasStatus } from '../../../core/http';
import { useDirectoryEdit } from '../../../state/emergency/editor';
import { useErrorMessage } from '../../../state/errorMessage';
import { useLanguage } from '../../../state/language';
import { useToast } from '../../../state/toast';
import { FormSheet } from '../../FormSheet';
import { FormTextField } from '../../TextField';
import { DeleteButton, PhoneField, TypeField, useErrorTranslator } from '../formParts';

export interface EntryDraft {
  id: string;
  /** Absent for a new entry. */
  entry?: DirectoryEntry;
}

interface EntryFormSheetProps extends EntryDraft {
  /** A place in the entry's city. */
  place: PlaceNames;
  defaultType: ServiceType;
  onClose: () => void;
}

function isPointRefused(error: unknown): boolean {
  return getProblem(error)?.errors.some(({ field }) => field === 'point') ?? false;
}

/** Adds, edits or deletes a directory entry. It is open while mounted. */
export function EntryFormSheet({ id, entry, place, defaultType, onClose }: EntryFormSheetProps) {
  const { t } = useTranslation(['directoryEditor', 'emergency']);
  const { city } = getDisplayNames(place, useLanguage());
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const translateErrors = useErrorTranslator();
  const saving = useDirectoryEdit('save_directory_entry');
  const deletion = useDirectoryEdit('delete_directory_entry');

  function closeWithToast(message: string) {
    onClose();
    showToast(message);
  }

  function saveEntry(values: EntryValues, { setSubmitting }: FormikHelpers<EntryValues>) {
    saving.mutate(
      { path: { id }, body: buildEntryInput(values, place) },
      { onSuccess: () => closeWithToast(t('saved')), onError: () => setSubmitting(false) },
    );
  }

  function describeError(error: Error | null) {
    if (error === null) return undefined;
    if (isPointRefused(error)) return t('distantPoint', { city });
    return hasStatus(error, 404) ? t('alreadyDeleted') : getErrorMessage(error);
  }

  return (
    <Formik
      initialValues={buildEntryValues(entry, defaultType)}
      validate={(values) => translateErrors(validateEntry(values))}
      onSubmit={saveEntry}
    >
      <FormSheet
        title={t(entry ? 'edit' : 'add')}
        subtitle={`${city} · ${t('saveHint')}`}
        error={describeError(saving.error)}
        onClose={onClose}
      >
        <TypeField types={SERVICE_TYPES} />
        <FormTextField
          name="name"
          label={t('emergency:fields.name')}
          characterLimit={MAX_ENTRY_NAME_LENGTH}
          autoCapitalize="words"
        />
        <PhoneField hint={t('phoneHint')} />
        <FormTextField name="point" label={t('point')} hint={t('pointHint')} autoCorrect={false} />
        <FormTextField name="nameHi" label={t('nameHi')} characterLimit={MAX_ENTRY_NAME_LENGTH} />
        <FormTextField name="address" label={t('address')} characterLimit={MAX_ADDRESS_LENGTH} />
        {entry && (
          <DeleteButton
            label={t('delete')}
            name={entry.name}
            message={t('deleteMessage')}
            error={describeError(deletion.error)}
            isDeleting={deletion.isPending}
            onDelete={() =>
              deletion.mutate({ path: { id } }, { onSuccess: () => closeWithToast(t('deleted')) })
            }
          />
        )}
      </FormSheet>
    </Formik>
  );
}
