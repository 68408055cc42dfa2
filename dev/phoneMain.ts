import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/native';

import { createFakeBilling } from '../test/fakes/billing';
import { createFakeAnalytics } from './fakes/analytics';

registerApp({
  ...createNativeServices(),
  analytics: createFakeAnalytics(),
  billing: createFakeBilling(),
});
