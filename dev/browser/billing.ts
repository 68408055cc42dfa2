import type { Billing } from '@/services/billing';

import { createFakeBilling } from '../../test/fakes/billing';
import { getDevOption, setDevOption } from './devOptions';

export function createBrowserBilling(): Billing {
  return createFakeBilling({
    get behavior() {
      return navigator.onLine ? getDevOption('purchase') : 'offline';
    },
    get ownsPro() {
      return getDevOption('ownsPro') === 'yes';
    },
    set ownsPro(ownsPro) {
      setDevOption('ownsPro', ownsPro ? 'yes' : 'no');
    },
  });
}
