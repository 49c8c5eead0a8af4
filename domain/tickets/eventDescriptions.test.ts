import { describeEvent } from './eventDescriptions';

const actor = { id: 'sam', displayName: 'Sam Reyes' };
const technician = { id: 'dana', displayName: 'Dana Okafor' };

describe('describeEvent', () => {
  it.each([
    ['reported this', { type: 'created' }],
    ['commented', { type: 'comment' }],
    ['edited the report', { type: 'edited' }],
    ['assigned Dana Okafor', { type: 'assigned', assignee: technician }],
    ['took this on', { type: 'assigned', assignee: actor }],
    ['set the priority to Urgent', { type: 'priority_changed', toValue: 'urgent' }],
    ['started work', { type: 'status_changed', fromValue: 'open', toValue: 'in_progress' }],
    ['resolved this', { type: 'status_changed', fromValue: 'in_progress', toValue: 'resolved' }],
    ['reopened this', { type: 'status_changed', fromValue: 'resolved', toValue: 'in_progress' }],
    ['closed this', { type: 'status_changed', fromValue: 'resolved', toValue: 'closed' }],
    ['closed this without a fix', { type: 'status_changed', fromValue: 'open', toValue: 'closed' }],
  ] as const)('returns "%s"', (expected, event) => {
    expect(describeEvent({ ...event, actor })).toBe(expected);
  });
});
