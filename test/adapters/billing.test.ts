import { requireOptionalNativeModule } from 'expo';

import { createNativeBilling } from '@/services/native/billing';
import type { BillingErrorCode, StoreBillingModule } from '@/services/native/storeBillingModule';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));

/** By default the store lists Pro, holds no purchase and completes a new one. */
function createBilling(overrides: Partial<StoreBillingModule> = {}) {
  const store: StoreBillingModule = {
    getPrice: async () => '€4,99',
    getPurchaseState: async () => 'none',
    purchaseProduct: async () => 'purchased',
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  };
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((moduleName) => (moduleName === 'StoreBilling' ? store : null));
  return createNativeBilling();
}

function rejectWithCode(code: BillingErrorCode) {
  return () => Promise.reject(Object.assign(new Error(`Store failed with ${code}`), { code }));
}

describe('getPrice', () => {
  it('returns the price as the store formats it', async () => {
    expect(await createBilling().getPrice()).toEqual({ status: 'available', price: '€4,99' });
  });

  it('requests the product plumlet_pro', async () => {
    const getPrice = jest.fn();
    await createBilling({ getPrice }).getPrice();
    expect(getPrice).toHaveBeenCalledWith('plumlet_pro');
  });

  it.each([
    ['ERR_NETWORK', 'offline'],
    ['ERR_NOT_ALLOWED', 'unavailable'],
    ['ERR_STORE', 'unavailable'],
  ] as const)('maps %s to %s', async (code, expected) => {
    const billing = createBilling({ getPrice: rejectWithCode(code) });
    expect(await billing.getPrice()).toEqual({ status: expected });
  });

  it('maps a rejection without a code to unavailable', async () => {
    const billing = createBilling({ getPrice: jest.fn().mockRejectedValue(null) });
    expect(await billing.getPrice()).toEqual({ status: 'unavailable' });
  });
});

describe('buy', () => {
  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['unverified', 'unavailable'],
    ['none', 'unavailable'],
  ] as const)('maps the sheet result %s to %s', async (state, expected) => {
    expect(await createBilling({ purchaseProduct: async () => state }).buy()).toBe(expected);
  });

  it.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_ALREADY_OWNED', 'alreadyOwned'],
    ['ERR_NOT_ALLOWED', 'refused'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_STORE', 'unavailable'],
  ] as const)('maps the sheet error %s to %s', async (code, expected) => {
    expect(await createBilling({ purchaseProduct: rejectWithCode(code) }).buy()).toBe(expected);
  });

  it.each([
    ['purchased', 'alreadyOwned'],
    ['pending', 'pending'],
  ] as const)('maps the existing state %s to %s', async (state, expected) => {
    expect(await createBilling({ getPurchaseState: async () => state }).buy()).toBe(expected);
  });

  it('opens no sheet when Pro is already owned', async () => {
    const purchaseProduct = jest.fn();
    await createBilling({ getPurchaseState: async () => 'purchased', purchaseProduct }).buy();
    expect(purchaseProduct).not.toHaveBeenCalled();
  });

  it('reports a device without a usable store as unavailable, not refused', async () => {
    const billing = createBilling({ getPurchaseState: rejectWithCode('ERR_NOT_ALLOWED') });
    expect(await billing.buy()).toBe('unavailable');
  });

  it('opens one sheet for overlapping calls', async () => {
    const purchaseProduct = jest.fn().mockResolvedValue('purchased');
    const billing = createBilling({ purchaseProduct });
    await Promise.all([billing.buy(), billing.buy()]);
    expect(purchaseProduct.mock.calls).toEqual([['plumlet_pro']]);
  });

  it('can purchase after a cancellation', async () => {
    const purchaseProduct = jest
      .fn()
      .mockImplementationOnce(rejectWithCode('ERR_CANCELLED'))
      .mockResolvedValue('purchased');
    const billing = createBilling({ purchaseProduct });
    await billing.buy();
    expect(await billing.buy()).toBe('purchased');
  });
});

describe('restore', () => {
  it.each([
    ['purchased', 'restored'],
    ['pending', 'nothingToRestore'],
    ['none', 'nothingToRestore'],
    ['unverified', 'unavailable'],
  ] as const)('maps the state %s to %s', async (state, expected) => {
    expect(await createBilling({ getPurchaseState: async () => state }).restore()).toBe(expected);
  });

  it('finds a purchase that arrives with the App Store sync', async () => {
    const getPurchaseState = jest.fn().mockResolvedValue('none');
    const syncPurchases = async () => {
      getPurchaseState.mockResolvedValue('purchased');
    };
    expect(await createBilling({ getPurchaseState, syncPurchases }).restore()).toBe('restored');
  });

  it.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_STORE', 'unavailable'],
  ] as const)('maps the sync error %s to %s', async (code, expected) => {
    expect(await createBilling({ syncPurchases: rejectWithCode(code) }).restore()).toBe(expected);
  });

  it('is offline when the cache is empty and the store is unreachable', async () => {
    const billing = createBilling({ getPrice: rejectWithCode('ERR_NETWORK') });
    expect(await billing.restore()).toBe('offline');
  });
});

describe('getEntitlement', () => {
  it.each([
    ['purchased', 'owned'],
    ['pending', 'notOwned'],
    ['none', 'notOwned'],
    ['unverified', 'unknown'],
  ] as const)('maps the state %s to %s', async (state, expected) => {
    const billing = createBilling({ getPurchaseState: async () => state });
    expect(await billing.getEntitlement()).toBe(expected);
  });

  it('is unknown when the query fails', async () => {
    const billing = createBilling({ getPurchaseState: rejectWithCode('ERR_STORE') });
    expect(await billing.getEntitlement()).toBe('unknown');
  });

  it('is unknown when the cache is empty and the store is unreachable', async () => {
    const billing = createBilling({ getPrice: rejectWithCode('ERR_NETWORK') });
    expect(await billing.getEntitlement()).toBe('unknown');
  });

  it('is owned when the cache holds the purchase and the store is unreachable', async () => {
    const billing = createBilling({
      getPurchaseState: async () => 'purchased',
      getPrice: rejectWithCode('ERR_NETWORK'),
    });
    expect(await billing.getEntitlement()).toBe('owned');
  });

  it('is owned when a purchase completes during the check', async () => {
    const getPurchaseState = jest.fn().mockResolvedValueOnce('none').mockResolvedValue('purchased');
    expect(await createBilling({ getPurchaseState }).getEntitlement()).toBe('owned');
  });

  it('never prompts for App Store sign-in', async () => {
    const syncPurchases = jest.fn();
    await createBilling({ syncPurchases }).getEntitlement();
    expect(syncPurchases).not.toHaveBeenCalled();
  });
});

describe('Google Play acknowledgement', () => {
  it('follows a new purchase', async () => {
    const acknowledgePurchases = jest.fn(async () => {});
    await createBilling({ acknowledgePurchases }).buy();
    expect(acknowledgePurchases).toHaveBeenCalledWith('plumlet_pro');
  });

  it.each(['buy', 'restore', 'getEntitlement'] as const)(
    'is retried when %s finds an existing purchase',
    async (methodName) => {
      const acknowledgePurchases = jest.fn(async () => {});
      const billing = createBilling({
        getPurchaseState: async () => 'purchased',
        acknowledgePurchases,
      });
      await billing[methodName]();
      expect(acknowledgePurchases).toHaveBeenCalledWith('plumlet_pro');
    },
  );

  it('does not follow a pending purchase', async () => {
    const acknowledgePurchases = jest.fn(async () => {});
    await createBilling({ purchaseProduct: async () => 'pending', acknowledgePurchases }).buy();
    expect(acknowledgePurchases).not.toHaveBeenCalled();
  });

  it('can fail without failing the purchase', async () => {
    const billing = createBilling({ acknowledgePurchases: rejectWithCode('ERR_NETWORK') });
    expect(await billing.buy()).toBe('purchased');
  });
});

describe('subscribeToPurchaseUpdates', () => {
  it('calls the listener on the onPurchaseUpdate event', () => {
    const nativeListeners = new Map<string, () => void>();
    const listener = jest.fn();
    const billing = createBilling({
      addListener(eventName, nativeListener) {
        nativeListeners.set(eventName, nativeListener);
        return { remove: () => {} };
      },
    });

    billing.subscribeToPurchaseUpdates(listener);
    nativeListeners.get('onPurchaseUpdate')?.();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    const billing = createBilling({ addListener: () => ({ remove }) });
    const unsubscribe = billing.subscribeToPurchaseUpdates(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('without the native module', () => {
  beforeEach(() => {
    jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  });

  it.each([
    ['getPrice', { status: 'unavailable' }],
    ['buy', 'unavailable'],
    ['restore', 'unavailable'],
    ['getEntitlement', 'unknown'],
  ] as const)('%s resolves with %j', async (methodName, expected) => {
    expect(await createNativeBilling()[methodName]()).toEqual(expected);
  });

  it('still returns an unsubscribe function', () => {
    expect(createNativeBilling().subscribeToPurchaseUpdates(jest.fn())).not.toThrow();
  });
});
