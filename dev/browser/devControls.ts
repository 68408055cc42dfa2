import { listRecordKeys } from '@/lib/storage/loadRecords';
import type { Services } from '@/services';
import type { Reminder } from '@/services/reminders';

import { SCENARIOS } from '../scenarios';
import { DEV_OPTIONS, getDevOption, setDevOption, type DevOptionName } from './devOptions';

const reminderList = document.createElement('details');

function createSelect(
  name: string,
  values: readonly string[],
  selectedValue: string,
  onChange: (value: string) => void,
) {
  const label = document.createElement('label');
  const select = document.createElement('select');
  select.append(...values.map((value) => new Option(value)));
  select.value = selectedValue;
  select.onchange = () => onChange(select.value);
  label.append(name, select);
  return label;
}

function createTextElement(tagName: string, textContent: string) {
  return Object.assign(document.createElement(tagName), { textContent });
}

export function renderScheduledReminders(reminders: Reminder[]): void {
  reminderList.replaceChildren(
    createTextElement('summary', `Scheduled reminders: ${reminders.length}`),
    ...reminders.map(({ date, body }) =>
      createTextElement('p', `${date.toLocaleString()}: ${body}`),
    ),
  );
}

/** The panel beside the phone frame in a wide window. */
export function renderDevControls({ keyValueStore, fileStore }: Services): void {
  async function reinstallApp(scenarioName: string) {
    await fileStore.deleteDirectory(fileStore.documentDirectory);
    await keyValueStore.multiRemove(await listRecordKeys(keyValueStore));
    location.assign(`/?scenario=${scenarioName}`);
  }

  const panel = document.createElement('aside');
  panel.id = 'dev-controls';
  panel.append(
    createSelect('Erase and load a scenario', Object.keys(SCENARIOS), '', reinstallApp),
    ...(Object.keys(DEV_OPTIONS) as DevOptionName[]).map((name) =>
      createSelect(name, DEV_OPTIONS[name], getDevOption(name), (value) =>
        setDevOption(name, value),
      ),
    ),
    reminderList,
  );
  // The body is the phone frame and clips its content.
  document.documentElement.append(panel);
}
