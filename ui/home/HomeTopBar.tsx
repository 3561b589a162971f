import { useRouter } from 'expo-router';

import { formatLongDate } from '../../core/time';
import { useAreaNames } from '../../state/area';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { AreaTopBar, SettingsButton } from '../TopBar';

export function HomeTopBar() {
  const router = useRouter();
  const { title, parent } = useAreaNames();
  const date = formatLongDate(useNow(), useLanguage());
  return (
    <AreaTopBar
      title={title}
      caption={`${parent} · ${date}`}
      onPress={() => router.push('/area')}
      actions={<SettingsButton />}
    />
  );
}
