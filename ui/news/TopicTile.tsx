import type { Topic } from '../../core/news/stories';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const tiles: Record<Topic, { icon: IconName; tone: Tone }> = {
  water: { icon: 'drop', tone: 'accent' },
  power: { icon: 'lightning', tone: 'notice' },
  traffic: { icon: 'trafficCone', tone: 'notice' },
  weather: { icon: 'umbrella', tone: 'violet' },
  safety: { icon: 'warning', tone: 'danger' },
};

export function TopicTile({ topic }: { topic: Topic }) {
  return <IconTile {...tiles[topic]} size={36} />;
}
