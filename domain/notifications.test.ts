import { buildNotification } from '@/dev/testing/notificationFixtures';
import type { Notification } from '@/types/models';

import { applyReadMarks, describeNotification, groupByDay } from './notifications';

describe('describeNotification', () => {
  it.each<[Partial<Notification>, string]>([
    [{ kind: 'created' }, 'Lee Tran reported this'],
    [{ kind: 'assignment' }, 'Lee Tran assigned you'],
    [{ kind: 'assignment', actor: undefined }, 'Someone assigned you'],
    [{ kind: 'comment' }, 'Lee Tran commented'],
    [{ kind: 'status', fromValue: 'resolved', toValue: 'in_progress' }, 'Lee Tran reopened this'],
    [{ kind: 'priority', toValue: 'high' }, 'Lee Tran set the priority to High'],
    [{ kind: 'reminder', actor: undefined }, 'Urgent ticket still unassigned'],
  ])('describes %j', (fields, expectedText) => {
    expect(describeNotification(buildNotification(fields))).toBe(expectedText);
  });
});

describe('groupByDay', () => {
  function getLabels(localTimes: string[], localNow: string) {
    const notifications = localTimes.map((time) =>
      buildNotification({ createdAt: new Date(time).toISOString() }),
    );
    return groupByDay(notifications, Date.parse(localNow)).map((row) =>
      row.type === 'day' ? row.label : row.timeLabel,
    );
  }

  it('inserts one heading per calendar day', () => {
    const times = ['2027-03-10T11:25', '2027-03-10T10:00', '2027-03-09T23:59', '2027-03-01T08:05'];

    expect(getLabels(times, '2027-03-10T12:00')).toEqual([
      'Today',
      '35 min ago',
      '2 h ago',
      'Yesterday',
      '23:59',
      '1 Mar',
      '08:05',
    ]);
  });

  it('treats a time ahead of the phone’s clock as now', () => {
    expect(getLabels(['2027-03-11T00:02'], '2027-03-10T23:58')).toEqual(['Today', 'Just now']);
  });
});

describe('applyReadMarks', () => {
  // The count includes unread notifications on pages that are not loaded.
  const pages = [
    {
      items: [buildNotification({ id: 'a' }), buildNotification({ id: 'b', read: true })],
      unreadCount: 7,
    },
    { items: [buildNotification({ id: 'c' })], unreadCount: 7 },
  ];

  it('marks only the named notification, on any page', () => {
    expect(applyReadMarks(pages, ['c'])).toMatchObject([
      { items: [{ read: false }, { read: true }], unreadCount: 6 },
      { items: [{ read: true }] },
    ]);
  });

  it('changes nothing for a notification that is already read', () => {
    expect(applyReadMarks(pages, ['b'])).toEqual(pages);
  });

  it('sets the count to 0 when all are marked', () => {
    expect(applyReadMarks(pages, undefined)[0]?.unreadCount).toBe(0);
  });
});
