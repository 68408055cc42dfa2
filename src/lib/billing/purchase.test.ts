import { loadContext } from '../../../test/support/builders';
import { buyPro, requestPrice, restorePro } from './purchase';

let context;

beforeEach(async () => {
  context = await loadContext();
  jest.useFakeTimers();
});

function delayReply(methodName, reply, delayMs) {
  context.services.billing[methodName] = () =>
    new Promise((resolve) => setTimeout(resolve, delayMs, reply));
}

describe('requestPrice', () => {
  it.each([
    [7999, { status: 'available', price: '€3,99' }],
    [8001, { status: 'offline' }],
  ])('for a reply after %i ms resolves to %j', async (delayMs, expectedResult) => {
    delayReply('getPrice', { status: 'available', price: '€3,99' }, delayMs);
    const result = requestPrice(context);
    await jest.runAllTimersAsync();

    expect(await result).toEqual(expectedResult);
  });
});

describe('an open store sheet', () => {
  it.each([
    ['buy', 'purchased', buyPro],
    ['restore', 'restored', restorePro],
  ])('has no timeout for %s', async (methodName, reply, runOperation) => {
    delayReply(methodName, reply, 600_000);
    const result = runOperation(context);
    await jest.runAllTimersAsync();
    await result;

    expect(context.database.getData().entitlement.proUnlocked).toBe(true);
  });
});
