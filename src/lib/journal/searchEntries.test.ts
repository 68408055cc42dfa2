import { buildEntry } from '../../../test/support/builders';
import { searchEntries } from './searchEntries';

it.each([
  ['KICK', { title: 'First kick' }],
  ['creme brulee', { body: 'Craving crème brûlée' }],
  ['café', { body: 'At the cafe' }],
  ['lodz', { body: 'A weekend in Łódź' }],
  ['καλημερα', { body: 'Καλημέρα' }],
  ["you're", { body: 'You’re here' }],
  ['胎動', { body: 'はじめての胎動' }],
  ['wave scan', { title: 'The scan', body: 'We saw you wave' }],
  ['(2+2)', { body: 'Literally (2+2)' }],
])('"%s" finds %j', (query, fields) => {
  const entry = buildEntry(fields);
  expect(searchEntries([buildEntry(), entry], query)).toEqual([entry]);
});

it('requires every word', () => {
  expect(searchEntries([buildEntry({ title: 'First kick' })], 'first scan')).toEqual([]);
});
