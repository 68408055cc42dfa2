import type { Billing } from '@/services/billing';

import { createFakeBilling } from '../../test/fakes/billing';
import { getDevOption, setDevOption } from './devOptions';

export function createBrowserBilling(): Billing {
  return createFakeBilling({
    get behavior() {
      return getDevOption('purchase');
    },
    get ownsPro() {
      return getDevOption('ownsPro') === 'yes';
    },
    set ownsPro(ownsPro) {
      setDevOption('ownsPro', ownsPro ? 'yes' : 'no');
    },
  });
}
