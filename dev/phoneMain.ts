import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/native';
import { registerWidgetTask } from '@/widgets/registerWidgetTask';

import { createFakeBilling } from '../test/fakes/billing';
import { createFakeAnalytics } from './fakes/analytics';

const services = {
  ...createNativeServices(),
  analytics: createFakeAnalytics(),
  billing: createFakeBilling(),
};

registerApp(services);
registerWidgetTask(services);
