import { createStateSync } from './stateSync';

describe('createStateSync', () => {
  it('applies an unchanged state once', async () => {
    const applyState = jest.fn();
    const syncState = createStateSync(() => ({ count: 1 }), applyState);
    await Promise.all([syncState(), syncState()]);
    expect(applyState.mock.calls).toEqual([[{ count: 1 }]]);
  });

  it('applies the earlier state again after a failure that may have changed part of it', async () => {
    const counts = [1, 2, 1];
    const applyState = jest
      .fn()
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(new Error('Failed'));
    const syncState = createStateSync(() => ({ count: counts.shift() }), applyState);
    await Promise.allSettled([syncState(), syncState(), syncState()]);
    expect(applyState).toHaveBeenNthCalledWith(3, { count: 1 });
  });
});
