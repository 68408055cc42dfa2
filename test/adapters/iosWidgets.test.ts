import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import sharp from 'sharp';

import { setActivePregnancy } from '@/lib/pregnancy/savePregnancy';
import { createWidgetSync } from '@/lib/widgets/widgetSync';
import { createNativeWidgets } from '@/services/native/widgets.ios';

import { createPregnancyContext } from '../support/builders';
import { setCurrentTime } from '../support/clock';
import { getPluginOptions, listElementProps } from '../support/widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(), widgetsDirectory: 'file:///group/' }));

let context;
let syncWidgets;
let entries;

/** Evaluates the layout string as the extension does, with only @expo/ui and JSX in scope. */
function renderLayout(props, environment = {}) {
  const [, layoutSource] = jest.mocked(createWidget).mock.lastCall;
  const createElement = (type, elementProps) => ({ type, props: elementProps });
  const jsxRuntime = { _jsx: createElement, _jsxs: createElement };
  const layout = runInNewContext(`(${layoutSource})`, { ...swiftUi, ...modifiers, ...jsxRuntime });
  return listElementProps(layout(props, { widgetRenderingMode: 'fullColor', ...environment }));
}

function listTexts(elements) {
  return elements.map(({ children }) => children).filter((child) => typeof child === 'string');
}

beforeEach(async () => {
  setCurrentTime('2026-04-12T20:00:00', 'America/New_York');
  jest.mocked(createWidget).mockReturnValue({ updateTimeline: (timeline) => (entries = timeline) });
  context = await createPregnancyContext({ lmpDate: '2026-01-05' });
  context.services.widgets = createNativeWidgets(context.services);
  syncWidgets = createWidgetSync(context);
  await syncWidgets();
});

describe('iOS timeline', () => {
  it('belongs to the widget that app.json declares', () => {
    const [widgetName] = jest.mocked(createWidget).mock.lastCall;
    expect(getPluginOptions('expo-widgets').widgets).toMatchObject([{ name: widgetName }]);
  });

  it('changes at local midnight', () => {
    expect(entries[1].date).toEqual(new Date('2026-04-13T00:00:00-04:00'));
  });

  it('has no null in a week without measurements', async () => {
    setCurrentTime('2026-01-26T12:00:00');
    await syncWidgets();
    expect(JSON.stringify(entries)).not.toContain('null');
  });

  it('is replaced even when an image cannot be written', async () => {
    context.services.fileStore.moveFile = () => Promise.reject(new Error('ENOSPC'));
    await setActivePregnancy(context, null);
    await syncWidgets().catch(() => {});
    expect(entries.map(({ props }) => props.content.kind)).toEqual(['neutral']);
  });
});

describe('iOS images', () => {
  it('are 256 px PNG files in the app group', async () => {
    const bytes = context.services.fileStore.readFile('file:///group/fruit-lemon.png');
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
  });

  it('are not encoded again', async () => {
    const decodeImage = jest.spyOn(context.services.imageProcessor, 'decodeImage');
    await createWidgetSync(context)();
    expect(decodeImage).not.toHaveBeenCalled();
  });

  it('are deleted when no entry uses them', async () => {
    await setActivePregnancy(context, null);
    await syncWidgets();
    const fileNames = await context.services.fileStore.listFileNames('file:///group/');
    expect(fileNames).toEqual(['interface-notebook.png']);
  });
});

describe('iOS layout on 2026-04-13, after the app was last opened on 2026-04-12', () => {
  it.each([
    ['systemSmall', ['Week 14', 'a lemon']],
    ['systemMedium', ['Week 14', 'a lemon', '3.3 in · 1.5 oz', '182 days to go']],
  ])('shows week 14 in %s', (widgetFamily, expectedTexts) => {
    expect(listTexts(renderLayout(entries[1].props, { widgetFamily }))).toEqual(expectedTexts);
  });

  it('shows the drawing of week 14', () => {
    const image = renderLayout(entries[1].props).find(({ uiImage }) => uiImage);
    expect(image.uiImage).toBe('file:///group/fruit-lemon.png');
  });

  it('links to This Week', () => {
    const [root] = renderLayout(entries[1].props);
    expect(root.modifiers).toContainEqual({ $type: 'widgetURL', url: 'plumlet:///' });
  });

  it('has the dark background in dark mode', () => {
    const [root] = renderLayout(entries[1].props, {
      colorScheme: 'dark',
      widgetContentMargins: {},
    });
    expect(root.modifiers).toContainEqual(modifiers.containerBackground('#1E1A16', 'widget'));
  });
});

describe('iOS layout without a week', () => {
  it('shows no size in the last entry', () => {
    expect(listTexts(renderLayout(entries.at(-1).props))).toEqual(['Plumlet', 'Tap to open']);
  });

  it('renders the placeholder from empty props', () => {
    expect(listTexts(renderLayout({}))).toEqual(['Plumlet']);
  });
});
