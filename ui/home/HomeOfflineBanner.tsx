import { useHomeOfflineStatus } from '../../state/homeOfflineStatus';
import { OfflineBanner } from '../OfflineBanner';

export function HomeOfflineBanner() {
  return <OfflineBanner {...useHomeOfflineStatus()} />;
}
