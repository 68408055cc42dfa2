import { buildBirth, buildEntry, buildView } from '../../../test/support/builders';
import { buildTimelineRows, findInitialRowIndex, getRowKey, groupEntriesByWeek } from './timeline';

const ALL = { type: 'all' };

it('lists 40 weeks', () => {
  expect(
    buildTimelineRows(buildView(), [], ALL).filter(({ type }) => type === 'week'),
  ).toHaveLength(40);
});

it('puts a trimester header before weeks 1, 14 and 28', () => {
  const rows = buildTimelineRows(buildView(), [], ALL);
  expect(
    rows.filter((_, index) => rows[index - 1]?.type === 'trimester').map(({ week }) => week),
  ).toEqual([1, 14, 28]);
});

it('gives each week without entries a placeholder', () => {
  const rows = buildTimelineRows(buildView(), [buildEntry()], ALL);
  expect(rows.filter(({ type }) => type === 'emptyWeek')).toHaveLength(39);
});

it('lists entries outside the pregnancy under the first and the last week', () => {
  const entries = [buildEntry({ date: '2025-01-01' }), buildEntry({ date: '2030-01-01' })];
  expect([...groupEntriesByWeek(buildView(), entries).keys()]).toEqual([1, 40]);
});

it('ends with the birth and then the entries after it', () => {
  const view = buildView({ outcome: buildBirth({ date: '2027-06-12' }) });
  const rows = buildTimelineRows(view, [buildEntry({ id: 'home', date: '2027-06-14' })], ALL);
  expect(rows.slice(-4).map(getRowKey)).toEqual(['week:36', 'emptyWeek:36', 'birth', 'home']);
});

it('opens at the current week', () => {
  const view = buildView({ today: '2027-02-18' });
  const rows = buildTimelineRows(view, [], ALL);
  expect(rows[findInitialRowIndex(view, rows)]).toEqual({ type: 'week', week: 20 });
});

it('opens at the header above a given entry', () => {
  const view = buildView();
  const entry = buildEntry({ date: '2026-11-27' });
  const rows = buildTimelineRows(view, [entry], ALL);
  expect(rows[findInitialRowIndex(view, rows, entry.id)]).toEqual({ type: 'week', week: 8 });
});
