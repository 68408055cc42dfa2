import type { Services } from '@/services';

import type { Database } from './storage/database';

/** The dependencies of every use case. */
export interface AppContext {
  services: Services;
  database: Database;
}
