import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AREA_TAGS, getDisplayNames, MAX_LABEL_LENGTH } from '../../core/area';
import {
  applyAreaInput,
  getEditableLabel,
  isLabelTooLong,
  type AreaDraft,
} from '../../core/places';
import { useLanguage } from '../../state/language';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Field } from '../Field';
import { IconTile } from '../IconTile';
import { PillSwitcher } from '../PillSwitcher';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useAndroidBack } from '../useAndroidBack';

interface AreaConfirmationProps {
  draft: AreaDraft;
  cancelLabel: string;
  onConfirm: (draft: AreaDraft) => void;
  onCancel: () => void;
}

/** Shows the chosen place and lets the resident correct its neighbourhood before saving. */
export function AreaConfirmation({
  draft,
  cancelLabel,
  onConfirm,
  onCancel,
}: AreaConfirmationProps) {
  const { t } = useTranslation('area');
  const language = useLanguage();
  const [label, setLabel] = useState(getEditableLabel(draft, language));
  const [tag, setTag] = useState(draft.tag);
  const editedDraft = applyAreaInput(draft, { label, tag });
  const { title, city, state } = getDisplayNames(editedDraft, language);
  const isTooLong = isLabelTooLong(label);
  useAndroidBack(onCancel);

  return (
    <>
      <Card testID="area-confirmation" style={styles.card}>
        <View style={styles.place}>
          <IconTile icon={draft.source === 'gps' ? 'crosshair' : 'mapPin'} size={56} />
          <View style={styles.names}>
            <Text role="heading" variant="statistic" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary">{title === city ? state : `${city}, ${state}`}</Text>
          </View>
        </View>
        <Divider />
        <TextField
          label={t('confirm.label')}
          hint={t('confirm.labelHint')}
          error={isTooLong ? t('confirm.labelTooLong', { limit: MAX_LABEL_LENGTH }) : undefined}
          characterLimit={MAX_LABEL_LENGTH}
          value={label}
          onChangeText={setLabel}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Field label={t('confirm.tag')}>
          <PillSwitcher
            wrap
            label={t('confirm.tag')}
            options={AREA_TAGS.map((value) => ({ value, label: t(`tags.${value}`) }))}
            value={tag ?? null}
            onChange={setTag}
          />
        </Field>
      </Card>
      <Button
        label={t('confirm.save')}
        disabled={isTooLong}
        onPress={() => onConfirm(editedDraft)}
      />
      <Button variant="text" label={cancelLabel} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  place: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  names: { flex: 1 },
});
