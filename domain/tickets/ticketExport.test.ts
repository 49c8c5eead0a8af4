import { getExportFileName, listExportConditions } from './ticketExport';

it('names the file after the local date', () => {
  expect(getExportFileName(new Date(2025, 2, 9, 23, 59))).toBe('snagline-tickets-2025-03-09.csv');
});

it('lists the scope and only the filters that are set', () => {
  const labels = listExportConditions({
    scope: 'reported',
    priority: 'high',
    overdue: false,
    q: 'leak',
  });

  expect(labels).toEqual(['My tickets', 'High priority', '“leak”']);
});
