import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findMutedWordError,
  MAX_MUTED_WORD_COUNT,
  MAX_MUTED_WORD_LENGTH,
  mutedWordsValue,
} from '../../core/news/preferences';
import { useStoredList } from '../../state/news/storedList';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { EmptyCard } from '../StateCard';
import { TextField } from '../TextField';
import { BackTopBar } from '../TopBar';

function MuteForm({ words, onMute }: { words: string[]; onMute: (word: string) => void }) {
  const { t } = useTranslation('news');
  const form = useFormik({
    initialValues: { word: '' },
    validate: ({ word }) => {
      const error = findMutedWordError(word, words);
      const limits = { maxLength: MAX_MUTED_WORD_LENGTH, maxCount: MAX_MUTED_WORD_COUNT };
      return error ? { word: t(`muted.errors.${error}`, limits) } : {};
    },
    onSubmit: ({ word }, { resetForm }) => {
      onMute(word.trim());
      resetForm();
    },
  });
  const submitForm = () => void form.submitForm();

  return (
    <Card style={styles.form}>
      <TextField
        label={t('muted.field')}
        placeholder={t('muted.placeholder')}
        hint={t('muted.hint')}
        error={form.submitCount > 0 ? form.errors.word : undefined}
        value={form.values.word}
        onChangeText={(word) => void form.setFieldValue('word', word)}
        onSubmitEditing={submitForm}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <Button compact icon="plus" label={t('muted.add')} onPress={submitForm} />
    </Card>
  );
}

export function MutedWordsScreen() {
  const { t } = useTranslation('news');
  const muted = useStoredList(mutedWordsValue);
  const showToast = useToast();

  function unmuteWord(word: string) {
    muted.remove(word);
    showToast(t('muted.unmuted', { word }), { label: t('undo'), onPress: () => muted.add(word) });
  }

  const renderUnmuteButton = (word: string) => (
    <View style={styles.unmute}>
      <RoundButton icon="x" label={t('muted.unmute', { word })} onPress={() => unmuteWord(word)} />
    </View>
  );

  return (
    <Screen testID="muted-words" header={<BackTopBar title={t('muted.title')} />}>
      <MuteForm words={muted.items} onMute={muted.add} />
      {muted.items.length === 0 ? (
        <EmptyCard
          icon="speakerSlash"
          title={t('muted.emptyTitle')}
          message={t('muted.emptyMessage')}
        />
      ) : (
        <RowGroup title={t('muted.list')} footer={t('muted.footer')}>
          {muted.items.map((word) => (
            <Row key={word} icon="speakerSlash" label={word} trailing={renderUnmuteButton(word)} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.cardGap },
  unmute: { marginVertical: -spacing.xs, marginRight: -spacing.xs },
});
