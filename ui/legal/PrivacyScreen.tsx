import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDateWithYear, parseIstDate } from '../../core/time';
// The server's public privacy page is rendered from the same file.
import policy from '../../server/data/privacy-policy.json';
import { useLanguage } from '../../state/language';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Hero } from '../Hero';
import { Icon } from '../Icon';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { BackTopBar } from '../TopBar';
import { OperatorContact } from './OperatorContact';

export function PrivacyScreen() {
  const { t } = useTranslation('legal');
  const language = useLanguage();
  const { title, summary, sections } = policy[language];
  const date = formatDateWithYear(parseIstDate(policy.updatedOn), language);
  return (
    <Screen header={<BackTopBar title={title} caption={t('updatedOn', { date })} />}>
      <Hero style={styles.section}>
        <Icon name="shieldCheck" size={32} color="onHeroAccent" weight="duotone" />
        <Text variant="lead" color="onHero">
          {summary}
        </Text>
      </Hero>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} style={styles.section}>
          <Text role="heading" variant="headline" weight="bold">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="secondary" color="body">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <OperatorContact />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
