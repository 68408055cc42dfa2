import { createWidgetSync } from '@/lib/widgets/widgetSync';
import { Platform } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import fruitIllustrations from '@/assets/illustrations/fruit';
import { setActivePregnancy, updatePregnancy } from '@/lib/pregnancy/savePregnancy';
// The extension keeps the iOS preset from resolving widgets.ios.ts.
import { createNativeWidgets } from '@/services/native/widgets.ts';
import { registerWidgetTask } from '@/widgets/registerWidgetTask';

import { buildBirth, createPregnancyContext } from '../support/builders';
import { setCurrentTime } from '../support/clock';
import { getPluginOptions, listElementProps } from '../support/widgets';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestPinWidget: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const SMALL_SIZE = { width: 160, height: 190 };
const MEDIUM_SIZE = { width: 340, height: 190 };
const NEUTRAL_TEXTS = ['Plumlet', 'Tap to open'];

let context;

function listTexts({ light }) {
  return listElementProps(light).flatMap(({ text }) => text ?? []);
}

async function runHeadlessTask(widgetInfo = MEDIUM_SIZE) {
  registerWidgetTask(context.services);
  const [handleTask] = jest.mocked(registerWidgetTaskHandler).mock.lastCall;
  const renderWidget = jest.fn();
  await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo, renderWidget });
  return renderWidget.mock.lastCall[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  setCurrentTime('2026-04-12T20:00:00', 'America/New_York');
  context = await createPregnancyContext({ lmpDate: '2026-01-05' });
  context.services.widgets = createNativeWidgets(context.services);
  await createWidgetSync(context)();
});

describe('Android adapter', () => {
  it('updates each widget that app.json declares', () => {
    const updatedWidgets = jest
      .mocked(requestWidgetUpdate)
      .mock.calls.map(([{ widgetName }]) => ({ name: widgetName }));
    expect(getPluginOptions('react-native-android-widget').widgets).toMatchObject(updatedWidgets);
  });

  it('draws the first entry of the timeline', () => {
    const [{ renderWidget }] = jest.mocked(requestWidgetUpdate).mock.lastCall;
    expect(listTexts(renderWidget(SMALL_SIZE))).toEqual(['Week 13', 'a plum']);
  });

  it('asks the launcher to pin the widget of a family', async () => {
    await context.services.widgets.requestPin('medium');
    expect(requestPinWidget).toHaveBeenCalledWith({ widgetName: 'ThisWeekMedium' });
  });
});

describe('headless task on 2026-04-13, after the app was last opened on 2026-04-12', () => {
  beforeEach(() => setCurrentTime('2026-04-13T00:10:00', 'America/New_York'));

  it.each([
    [SMALL_SIZE, ['Week 14', 'a lemon']],
    [MEDIUM_SIZE, ['Week 14', 'a lemon', '3.3 in · 1.5 oz', '182 days to go']],
  ])('shows week 14 at %j', async (size, expectedTexts) => {
    expect(listTexts(await runHeadlessTask(size))).toEqual(expectedTexts);
  });

  it('shows the drawing of week 14', async () => {
    const { light } = await runHeadlessTask();
    expect(listElementProps(light).find(({ image }) => image).image).toBe(fruitIllustrations.lemon);
  });

  it('links to This Week', async () => {
    const { light } = await runHeadlessTask();
    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'plumlet:///' },
    });
  });

  it('draws a dark variant', async () => {
    expect((await runHeadlessTask()).dark.props.style.backgroundColor).toBe('#1E1A16');
  });

  it('reads no journal record', async () => {
    const multiGet = jest.spyOn(context.services.keyValueStore, 'multiGet');
    await runHeadlessTask();
    expect(multiGet.mock.calls).toEqual([
      [['plumlet.pregnancyList', 'plumlet.settings', 'plumlet.entitlement']],
    ]);
  });

  it('writes nothing', async () => {
    const setItem = jest.spyOn(context.services.keyValueStore, 'setItem');
    await runHeadlessTask();
    expect(setItem).not.toHaveBeenCalled();
  });

  it.each([
    buildBirth({ date: '2026-04-13' }),
    { type: 'ended', date: '2026-04-13' },
    { type: 'paused', date: '2026-04-13' },
  ])('is neutral for the outcome $type', async (outcome) => {
    await updatePregnancy(context, context.pregnancyId, { outcome });
    expect(listTexts(await runHeadlessTask())).toEqual(NEUTRAL_TEXTS);
  });

  it('is neutral for an archived pregnancy', async () => {
    await setActivePregnancy(context, null);
    expect(listTexts(await runHeadlessTask())).toEqual(NEUTRAL_TEXTS);
  });

  it('is neutral when a record is unreadable', async () => {
    await context.services.keyValueStore.setItem('plumlet.pregnancyList', '{"schemaVer');
    expect(listTexts(await runHeadlessTask())).toEqual(NEUTRAL_TEXTS);
  });
});
