import { buildBirth, buildView } from '../../../test/support/builders';
import { getThemePreview } from './themePreview';

describe('getThemePreview', () => {
  it.each([
    ['in week 20', buildView({ today: '2027-02-18' }), 'This week: an axolotl'],
    ['in week 1', buildView({ today: '2026-10-08' }), 'The egg cell this week: a baby clam'],
    ['after the birth', buildView({ outcome: buildBirth() }), 'Week 14: a baby hedgehog'],
    ['without a pregnancy', null, 'Week 14: a baby hedgehog'],
  ])('captions the preview %s', (_description, view, expectedCaption) => {
    expect(getThemePreview('animals', view).caption).toBe(expectedCaption);
  });
});
