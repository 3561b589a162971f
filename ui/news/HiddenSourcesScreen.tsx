import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hiddenSourcesValue, removeItems } from '../../core/news/preferences';
import { listSourceNames } from '../../core/news/stories';
import { useAreaNames } from '../../state/area';
import { useHeadlines } from '../../state/news/headlines';
import { useStoredList } from '../../state/news/storedList';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { EmptyCard } from '../StateCard';
import { BackTopBar } from '../TopBar';

interface SourceRowProps {
  source: string;
  isHidden: boolean;
  onToggle: (source: string) => void;
}

function SourceRow({ source, isHidden, onToggle }: SourceRowProps) {
  const { t } = useTranslation('news');
  return (
    <Row
      icon={isHidden ? 'eyeSlash' : 'newspaper'}
      label={source}
      trailing={
        <Button
          compact
          variant="text"
          label={t(isHidden ? 'sources.show' : 'sources.hide')}
          aria-label={t(isHidden ? 'sources.showSource' : 'hideSource', { source })}
          onPress={() => onToggle(source)}
          style={styles.toggle}
        />
      }
    />
  );
}

export function HiddenSourcesScreen() {
  const { t } = useTranslation('news');
  const { city } = useAreaNames();
  const hidden = useStoredList(hiddenSourcesValue);
  const areaSources = listSourceNames(useHeadlines().query.data?.headlines ?? []);
  const shownSources = removeItems(areaSources, hidden.items).sort();

  return (
    <Screen testID="hidden-sources" header={<BackTopBar title={t('sources.title')} />}>
      {hidden.items.length === 0 ? (
        <EmptyCard icon="eye" title={t('sources.emptyTitle')} message={t('sources.emptyMessage')} />
      ) : (
        <RowGroup title={t('sources.hidden')} footer={t('sources.footer')}>
          {hidden.items.map((source) => (
            <SourceRow key={source} source={source} isHidden onToggle={hidden.remove} />
          ))}
        </RowGroup>
      )}
      {shownSources.length > 0 && (
        <RowGroup title={t('sources.shown', { city })}>
          {shownSources.map((source) => (
            <SourceRow key={source} source={source} isHidden={false} onToggle={hidden.add} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -spacing.sm, marginRight: -spacing.lg },
});
