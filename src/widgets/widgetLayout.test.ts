import { calculateWidgetLayout } from './widgetLayout';

const PROPS = {
  kind: 'week',
  title: 'Week 20',
  caption: 'a two-liter bottle of soda',
  measurementsText: '25.6 cm · 300 g',
  countdownText: '140 days to go',
  progress: 0.5,
};

describe('calculateWidgetLayout', () => {
  it('shrinks only the line that is too long', () => {
    const { lines } = calculateWidgetLayout(PROPS, 'small', { width: 158, height: 158 });
    expect(lines.map(({ fontSize }) => fontSize)).toEqual([22, 12]);
  });

  it('fills half of the bar at half of the pregnancy', () => {
    const layout = calculateWidgetLayout(PROPS, 'medium', { width: 366, height: 170 });
    expect(layout).toMatchObject({ textWidth: 200, progressWidth: 100 });
  });

  it('omits the details when they do not fit the height', () => {
    const { lines } = calculateWidgetLayout(PROPS, 'medium', { width: 400, height: 110 });
    expect(lines.map(({ colorName }) => colorName)).toEqual(['title', 'caption']);
  });

  it('keeps a drawable image size when the launcher reports no size', () => {
    expect(calculateWidgetLayout(PROPS, 'small', { width: 0, height: 0 }).badgeSize).toBe(32);
  });
});
