import { use } from 'react';

import { DependencyContext } from '@/providers/AppProvider';

/** The services, the database and the stores. Pass the result to a use case. */
export function useAppContext() {
  const context = use(DependencyContext);
  if (!context) throw new Error('useAppContext must be called inside AppProvider');
  return context;
}
