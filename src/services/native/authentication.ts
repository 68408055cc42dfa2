import { authenticateAsync } from 'expo-local-authentication';

import type { Authentication } from '../authentication';

export const nativeAuthentication: Authentication = {
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
