import { useRouter } from 'expo-router';

import { useAreaNames } from '../../../state/area';
import { Screen } from '../../../ui/Screen';
import { AreaTopBar, SettingsButton } from '../../../ui/TopBar';

export default function HomeRoute() {
  const router = useRouter();
  const { title, parent } = useAreaNames();
  return (
    <Screen
      header={
        <AreaTopBar
          title={title}
          caption={parent}
          onPress={() => router.push('/area')}
          actions={<SettingsButton />}
        />
      }
    >
      {null}
    </Screen>
  );
}
