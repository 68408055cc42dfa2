import type { Authentication } from '@/services/authentication';

import { getDevOption } from './devOptions';

const RESULTS_BY_OPTION = {
  succeeds: 'authenticated',
  fails: 'failed',
  noPasscode: 'noPasscode',
} as const;

export const browserAuthentication: Authentication = {
  authenticate: async () => RESULTS_BY_OPTION[getDevOption('authentication')],
  setAppSwitcherProtection() {},
};
