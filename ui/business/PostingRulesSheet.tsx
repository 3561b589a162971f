import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

const RULES = [
  { key: 'honest', icon: 'checkCircle' },
  { key: 'own', icon: 'storefront' },
  { key: 'lawful', icon: 'prohibit' },
  { key: 'moderated', icon: 'shieldCheck' },
] as const;

interface PostingRulesSheetProps {
  visible: boolean;
  onAccept: () => void;
  onDismiss: () => void;
}

export function PostingRulesSheet({ onAccept, ...sheet }: PostingRulesSheetProps) {
  const { t } = useTranslation('business');
  return (
    <Sheet
      {...sheet}
      padded={false}
      title={t('rules.title')}
      subtitle={t('rules.subtitle')}
      footer={<Button label={t('rules.accept')} onPress={onAccept} />}
    >
      {RULES.map(({ key, icon }) => (
        <Row key={key} icon={icon} label={t(`rules.${key}.title`)} hint={t(`rules.${key}.hint`)} />
      ))}
    </Sheet>
  );
}
