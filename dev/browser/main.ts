import { registerApp } from '@/registerApp';

import { seedRequestedScenario } from '../scenarios';
import { renderDevControls } from './devControls';
import { applyQueryOptions } from './devOptions';
import { startFileServer } from './fileStore';
import { createBrowserServices } from './services';

async function startPreview() {
  const services = createBrowserServices();
  await startFileServer();
  const query = new URLSearchParams(location.search);
  await seedRequestedScenario(services, query);
  applyQueryOptions(query);
  renderDevControls(services);
  registerApp(services);
}

void startPreview();
