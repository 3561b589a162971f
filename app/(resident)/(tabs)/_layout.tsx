import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../../ui/TabBar';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="news" />
      <Tabs.Screen name="events" />
      <Tabs.Screen name="emergency" />
    </Tabs>
  );
}
