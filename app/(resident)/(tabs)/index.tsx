import { useQueryClient } from '@tanstack/react-query';

import { BriefHeroCard } from '../../../ui/brief/BriefHeroCard';
import { HomeOfflineBanner } from '../../../ui/home/HomeOfflineBanner';
import { HomeTopBar } from '../../../ui/home/HomeTopBar';
import { TopStoriesCard } from '../../../ui/news/TopStoriesCard';
import { HomeNotices } from '../../../ui/notifications/HomeNotices';
import { NearYouRow } from '../../../ui/posts/NearYouRow';
import { Screen } from '../../../ui/Screen';
import { WeatherCredit } from '../../../ui/weather/WeatherCredit';
import { WeatherStrip } from '../../../ui/weather/WeatherStrip';

/** Each card owns its query, so the cards load and fail independently. */
export default function HomeRoute() {
  const queryClient = useQueryClient();
  return (
    <Screen
      testID="home-screen"
      header={<HomeTopBar />}
      // Restarting a running sync could deliver its writes out of order.
      onRefresh={() => queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false })}
    >
      <HomeOfflineBanner />
      <HomeNotices />
      <BriefHeroCard />
      <WeatherStrip />
      <TopStoriesCard />
      <NearYouRow />
      <WeatherCredit />
    </Screen>
  );
}
