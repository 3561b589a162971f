import type { OperationParameters, Schemas } from './api/types';
import { toEpochMs } from './time';

export type ReviewQueue = OperationParameters<'list_review_queue'>['query']['queue'];
export type ReviewItem = Schemas['ReviewItem'];
export type ModeratorAction = Exclude<Schemas['DecisionAction'], 'auto_hide'>;
/** The actions whose reason the owner sees. */
export type ActionWithReason = Extract<ModeratorAction, 'reject' | 'hide'>;

export const REVIEW_QUEUES = ['pending', 'reported', 'hidden'] as const satisfies ReviewQueue[];

export const REASON_LIMITS = { reject: { min: 1, max: 300 }, hide: { min: 0, max: 300 } };

interface AvailableActions {
  /** The decision in the post's favour. */
  publish?: Exclude<ModeratorAction, ActionWithReason>;
  withhold?: ActionWithReason;
}

export function getAvailableActions({
  status,
  isAutoHidden,
}: ReviewItem['post']): AvailableActions {
  switch (status) {
    case 'pending':
      return { publish: 'approve', withhold: 'reject' };
    case 'live':
    case 'paused':
      return { publish: 'dismiss', withhold: 'hide' };
    case 'hidden':
      return { publish: 'restore', withhold: isAutoHidden ? 'hide' : undefined };
    default:
      return {};
  }
}

export type HistoryEntry = { time: string } & (Schemas['PastDecision'] | Schemas['ReportGroup']);

/** The decisions and the closed reports, newest first. */
export function buildHistory({ decisions, reports }: ReviewItem): HistoryEntry[] {
  return [
    ...decisions.map((decision) => ({ time: decision.createdAt, ...decision })),
    ...reports
      .filter((group) => !group.isOpen)
      .map((group) => ({ time: group.lastReportedAt, ...group })),
  ].sort((first, second) => toEpochMs(second.time) - toEpochMs(first.time));
}
