import { buildBirth, buildView } from '../../../test/support/builders';
import { parseKeepsakeScope } from './scope';

describe('parseKeepsakeScope', () => {
  it.each([
    [{ week: '20' }, { type: 'week', week: 20 }],
    [{ trimester: '3' }, { type: 'trimester', trimester: 3 }],
    [{}, { type: 'week', week: 14 }],
  ])('parses %j', (params, expectedScope) => {
    expect(parseKeepsakeScope(buildView(), params)).toEqual(expectedScope);
  });

  it.each([{ week: '0' }, { week: '41' }, { week: '2.5' }, { week: '' }, { trimester: '4' }])(
    'rejects %j',
    (params) => {
      expect(parseKeepsakeScope(buildView(), params)).toBeNull();
    },
  );

  it('rejects a birth announcement before the birth', () => {
    expect(parseKeepsakeScope(buildView(), { birth: 'true' })).toBeNull();
  });

  it.each([
    [{ week: '30' }, { type: 'week', week: 14 }],
    [{ trimester: '3' }, { type: 'trimester', trimester: 2 }],
  ])('limits %j to the end of the timeline', (params, expectedScope) => {
    expect(parseKeepsakeScope(buildView({ outcome: buildBirth() }), params)).toEqual(expectedScope);
  });
});
