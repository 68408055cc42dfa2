import { createPregnancyContext } from '../../../test/support/builders';
import { TODAY } from '../../../test/support/clock';
import { createEmptyData } from '../storage/storedData';
import { buildWidgetTimeline } from './widgetTimeline';

async function buildTimeline(today) {
  return buildWidgetTimeline((await createPregnancyContext()).database.getData(), today);
}

describe('buildWidgetTimeline', () => {
  it('counts down one day an entry', async () => {
    expect((await buildTimeline(TODAY)).slice(0, 2)).toMatchObject([
      { date: '2027-01-09', props: { daysLeft: 180 } },
      { date: '2027-01-10', props: { daysLeft: 179 } },
    ]);
  });

  it('ends with a neutral entry after 28 days', async () => {
    expect((await buildTimeline(TODAY)).slice(27)).toMatchObject([
      { date: '2027-02-05', props: { week: 18 } },
      { date: '2027-02-06', props: { kind: 'neutral' } },
    ]);
  });

  it('ends early when the countdown does', async () => {
    const timeline = await buildTimeline('2027-08-19');
    expect(timeline.map(({ props }) => props.kind)).toEqual(['week', 'neutral']);
  });

  it('has a single entry without a pregnancy', () => {
    expect(buildWidgetTimeline(createEmptyData('metric'), TODAY)).toHaveLength(1);
  });
});
