import { createPregnancyContext } from '../../../test/support/builders';
import { TODAY } from '../../../test/support/clock';
import { createEmptyData } from '../storage/storedData';
import { buildWidgetProps } from './widgetProps';

let data;

beforeEach(async () => {
  data = (await createPregnancyContext({ label: 'Our first' })).database.getData();
});

describe('buildWidgetProps', () => {
  it('has the values of the current week', () => {
    expect(buildWidgetProps(data, TODAY)).toMatchObject({
      week: 14,
      objectName: 'a lemon',
      illustrationAsset: 'fruit-lemon',
      lengthCm: 8.4,
      weightG: 43,
      daysLeft: 180,
      units: 'imperial',
      lmpDate: '2026-10-01',
      themeId: 'fruit',
    });
  });

  it('has neither the name nor the label', () => {
    expect(JSON.stringify(buildWidgetProps(data, TODAY))).not.toMatch(/Pip|Our first/);
  });

  it.each([
    ['imperial', '3.3 in · 1.5 oz'],
    ['metric', '8.4 cm · 43 g'],
  ])('formats %s measurements', (units, expectedText) => {
    const props = buildWidgetProps({ ...data, settings: { ...data.settings, units } }, TODAY);
    expect(props.measurementsText).toBe(expectedText);
  });

  it('states once that week 3 has no measurements', () => {
    expect(buildWidgetProps(data, '2026-10-22').measurementsText).toBe('too small to weigh');
  });

  it('states that week 2 compares the egg cell', () => {
    expect(buildWidgetProps(data, '2026-10-15').title).toBe('Week 2 · egg cell');
  });

  it.each([
    ['2027-07-07', '1 day to go'],
    ['2027-07-08', 'Due date reached'],
    ['2027-07-09', '1 day past your due date'],
    ['2027-08-19', '42 days past your due date'],
  ])('on %s reads "%s"', (date, expectedText) => {
    expect(buildWidgetProps(data, date).countdownText).toBe(expectedText);
  });

  it('is neutral 43 days past the due date', () => {
    expect(buildWidgetProps(data, '2027-08-20').kind).toBe('neutral');
  });

  it('is neutral without a pregnancy', () => {
    expect(buildWidgetProps(createEmptyData('metric'), TODAY).kind).toBe('neutral');
  });
});
