import { buildBirth, buildEntry, buildView } from '../support/builders';
import { buildPhotos, listPageTexts, renderBookHtml } from './support';

describe('the book of a continuing pregnancy', () => {
  it('has the name and the due date on the cover', () => {
    expect(listPageTexts()[0]).toBe('Waiting for Pip Our journal, week by week Due July 8, 2027');
  });

  it('addresses a baby without a name as “you”', () => {
    expect(listPageTexts({ view: buildView({ babyName: '' }) })[0]).toContain('Waiting for you');
  });

  it('shows a week without entries on the trimester divider', () => {
    expect(listPageTexts()[1]).toContain('Week 13 a plum');
  });

  it('gives a week without entries no page', () => {
    expect(listPageTexts()).toHaveLength(5);
  });

  it('states that week 1 compares the egg cell', () => {
    expect(listPageTexts()[1]).toContain('Week 1 the egg cell:');
  });

  it('omits the weeks that have not been reached', () => {
    expect(listPageTexts()[2]).toBe(
      'Second trimester January 7, 2027 – April 14, 2027 Week 14 a lemon',
    );
  });

  it('prints an entry that is dated in a future week', () => {
    const entries = [buildEntry({ date: '2027-06-01', body: 'A letter for June' })];
    expect(listPageTexts({ entries })[4]).toContain('A letter for June');
  });

  it('prints the week, the size, the entry and the page number on a journal page', () => {
    expect(listPageTexts()[3]).toBe(
      'Week 14 Jan 7 – Jan 13 Pip is about the size of a lemon 3.3 in head to bottom · 1.5 oz ' +
        'Saturday, January 9 Entry text Second trimester · 4',
    );
  });

  it('uses the selected units', () => {
    expect(listPageTexts({ units: 'metric' })[3]).toContain('cm head to bottom');
  });

  it('ends with “To be continued”', () => {
    expect(listPageTexts().at(-1)).toContain('To be continued');
  });

  it('has no closing page once archived', () => {
    expect(listPageTexts({ view: buildView({ isArchived: true }) }).at(-1)).toContain('Entry text');
  });
});

describe('the book after a birth in week 36', () => {
  const outcome = buildBirth({ date: '2027-06-12', name: 'Pippa', weightG: 2800, lengthCm: 47 });
  const view = buildView({ outcome, today: '2027-08-01' });
  const entries = [buildEntry(), buildEntry({ date: '2027-06-15', body: 'Home at last' })];

  it('has the birth name and date on the cover', () => {
    expect(listPageTexts({ view, entries })[0]).toBe(
      'The story of Pippa Our journal, week by week Born June 12, 2027',
    );
  });

  it('ends the third trimester on the day of the birth', () => {
    expect(listPageTexts({ view, entries })[4]).toContain('April 15, 2027 – June 12, 2027');
  });

  it('omits the weeks after the birth', () => {
    expect(listPageTexts({ view, entries }).join()).not.toContain('Week 37');
  });

  it('prints the entries after the birth without a week', () => {
    expect(listPageTexts({ view, entries }).at(-2)).toBe(
      'Tuesday, June 15 Home at last Our first days · 7',
    );
  });

  it('closes with the birth details', () => {
    expect(listPageTexts({ view, entries, units: 'metric' }).at(-1)).toBe(
      'Welcome, Pippa Born Saturday, June 12, 2027 2,800 g · 47.0 cm',
    );
  });

  it('has no closing page in a volume before the last', () => {
    const photoEntries = entries.map((entry) => ({ ...entry, photos: buildPhotos(40) }));
    expect(listPageTexts({ view, entries: photoEntries }).join()).not.toContain('Welcome');
  });
});

describe.each(['ended', 'paused'])('the book of a pregnancy with the outcome %s', (type) => {
  const view = buildView({ outcome: { type, date: '2026-12-20' } });
  const entries = [
    buildEntry({ date: '2026-12-01', body: 'Before' }),
    buildEntry({ date: '2027-01-05', body: 'After' }),
  ];

  it('contains only the title, the dates and the entries', () => {
    expect(listPageTexts({ view, entries })).toEqual([
      'Pip’s journal December 1, 2026 – January 5, 2027',
      'First trimester December 1, 2026',
      'Week 8 Nov 26 – Dec 2 Tuesday, December 1 Before First trimester · 3',
      'Since then January 5, 2027',
      'Tuesday, January 5 After Since then · 5',
    ]);
  });

  it('has no drawing but the leaf sprig', () => {
    const classNames = renderBookHtml({ view, entries }).match(/drawing-[\w-]+/g);
    expect([...new Set(classNames)]).toEqual(['drawing-leaf-sprig']);
  });
});

describe('text that the user wrote', () => {
  const MARKUP = '<img src=x onerror=alert(1)>';

  it.each(['title', 'body'])('is escaped in the %s', (field) => {
    const entries = [buildEntry({ [field]: MARKUP })];
    expect(renderBookHtml({ entries })).toContain('&lt;img src=x onerror=alert(1)&gt;');
  });

  it('is escaped wherever the baby’s name appears', () => {
    expect(renderBookHtml({ view: buildView({ babyName: MARKUP }) })).not.toContain('<img');
  });

  it('keeps its line breaks and blank lines', () => {
    expect(renderBookHtml({ entries: [buildEntry({ body: 'One\n\nTwo' })] })).toContain(
      '<span dir="auto">One</span><span dir="auto"><br></span><span dir="auto">Two</span>',
    );
  });
});
