import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';

import { CONTACT_TYPES, type PersonalContact } from '../../core/emergency/contacts';
import {
  buildContact,
  buildContactValues,
  MAX_CONTACT_NAME_LENGTH,
  validateContact,
} from '../../core/emergency/forms';
import { useContactChanger } from '../../state/emergency/contacts';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../TextField';
import { DeleteButton, PhoneField, TypeField, useErrorTranslator } from './formParts';

export interface ContactDraft {
  id: string;
  /** Absent for a new contact. */
  contact?: PersonalContact;
}

/** Adds or edits a personal contact. It is open while mounted. */
export function ContactSheet({ id, contact, onClose }: ContactDraft & { onClose: () => void }) {
  const { t } = useTranslation('emergency');
  const translateErrors = useErrorTranslator();
  const changeContact = useContactChanger();

  function replaceContact(replacement: PersonalContact | null) {
    changeContact({ id, contact: replacement });
    onClose();
  }

  return (
    <Formik
      initialValues={buildContactValues(contact)}
      validate={(values) => translateErrors(validateContact(values))}
      onSubmit={(values) => replaceContact(buildContact(id, values))}
    >
      <FormSheet
        title={t(contact ? 'contacts.edit' : 'contacts.add')}
        subtitle={t('contacts.private')}
        onClose={onClose}
      >
        <FormTextField
          name="name"
          label={t('fields.name')}
          characterLimit={MAX_CONTACT_NAME_LENGTH}
          autoCapitalize="words"
        />
        <PhoneField />
        <TypeField types={CONTACT_TYPES} />
        {contact && (
          <DeleteButton
            label={t('contacts.delete')}
            name={contact.name}
            message={t('deleteContactMessage')}
            onDelete={() => replaceContact(null)}
          />
        )}
      </FormSheet>
    </Formik>
  );
}
