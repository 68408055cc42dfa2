import type { Authentication } from '@/services/authentication';

import { getDevOption } from './devOptions';

export const browserAuthentication: Authentication = {
  authenticate: async () => getDevOption('authentication') === 'succeeds',
};
