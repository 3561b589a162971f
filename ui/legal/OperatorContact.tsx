import { useTranslation } from 'react-i18next';

import { useEmailApp } from '../../state/externalApps';
import { useOperator } from '../../state/operator';
import { Notice } from '../Notice';
import { LoadingCard } from '../Placeholder';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

/** Shows nothing when the operator has configured no email address. */
export function OperatorContact() {
  const { t } = useTranslation(['legal', 'common']);
  const composeEmail = useEmailApp();
  const { data: operator, isPending, refetch } = useOperator();

  if (isPending) return <LoadingCard rowCount={1} />;
  if (!operator) {
    return (
      <Notice
        icon="cloudSlash"
        message={t('contactUnavailable')}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  const { name, email } = operator;
  if (email === null) return null;

  return (
    <RowGroup title={t('contact')}>
      <Row
        icon="envelopeSimple"
        label={name ?? email}
        hint={name === null ? undefined : email}
        onPress={() => composeEmail(email)}
      />
    </RowGroup>
  );
}
