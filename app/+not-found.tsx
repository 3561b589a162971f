import { Redirect } from 'expo-router';

import { useStartRoute } from '../state/startRoute';

export default function NotFoundRoute() {
  return <Redirect href={useStartRoute()} />;
}
