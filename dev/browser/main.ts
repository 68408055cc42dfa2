import { registerApp } from '@/registerApp';

import { seedRequestedScenario } from '../scenarios';
import { renderDevControls } from './devControls';
import { applyQueryOptions } from './devOptions';
import { startFileServer } from './fileStore';
import { createBrowserServices } from './services';

async function startPreview() {
  const services = createBrowserServices();
  const fileServer = startFileServer();
  // This Week shows no stored file, and a phone has no file server to wait for.
  if (location.pathname !== '/') await fileServer;
  const query = new URLSearchParams(location.search);
  await seedRequestedScenario(services, query);
  applyQueryOptions(query);
  renderDevControls(services);
  registerApp(services);
}

void startPreview();
