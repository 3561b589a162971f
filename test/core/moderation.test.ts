import { buildHistory, getAvailableActions } from '../../core/moderation';

test.each([
  [{ status: 'pending' }, { publish: 'approve', withhold: 'reject' }],
  [{ status: 'live' }, { publish: 'dismiss', withhold: 'hide' }],
  [{ status: 'paused' }, { publish: 'dismiss', withhold: 'hide' }],
  [
    { status: 'hidden', isAutoHidden: true },
    { publish: 'restore', withhold: 'hide' },
  ],
  [{ status: 'hidden', isAutoHidden: false }, { publish: 'restore' }],
  [{ status: 'expired' }, {}],
])('a post with %j offers %j', (post, expected) => {
  expect(getAvailableActions(post)).toEqual(expected);
});

test('the history has decisions and closed reports, newest first', () => {
  const history = buildHistory({
    decisions: [
      { action: 'restore', createdAt: '2027-01-03T00:00:00Z' },
      { action: 'approve', createdAt: '2027-01-01T00:00:00Z' },
    ],
    reports: [
      { reason: 'offensive', isOpen: true, lastReportedAt: '2027-01-04T00:00:00Z' },
      { reason: 'spam', isOpen: false, lastReportedAt: '2027-01-02T00:00:00Z' },
    ],
  });

  expect(history).toMatchObject([{ action: 'restore' }, { reason: 'spam' }, { action: 'approve' }]);
});
