import { createPregnancyContext } from '../../../test/support/builders';
import { refreshEntitlement, unlockPro } from './entitlement';
import { buyPro } from './purchase';

describe('refreshEntitlement', () => {
  let context;
  let billing;

  beforeEach(async () => {
    context = await createPregnancyContext();
    billing = context.services.billing;
  });

  it('stores a purchase with the time of its verification', async () => {
    billing.account.ownsPro = true;
    await refreshEntitlement(context);

    expect(context.database.getData().entitlement).toEqual({
      proUnlocked: true,
      lastVerifiedAt: '2027-01-09T12:00:00.000Z',
    });
  });

  it('locks Pro and selects fruit after a refund', async () => {
    await buyPro(context, 'animals');
    billing.account.ownsPro = false;
    await refreshEntitlement(context);

    expect(context.database.getData()).toMatchObject({
      entitlement: { proUnlocked: false },
      settings: { themeId: 'fruit' },
    });
  });

  it('writes nothing for a user who never bought Pro', async () => {
    const setItem = jest.spyOn(context.services.keyValueStore, 'setItem');
    await refreshEntitlement(context);

    expect(setItem).not.toHaveBeenCalled();
  });

  it.each([false, true])(
    'ignores a notOwned reply that predates a purchase, starting from proUnlocked %s',
    async (proUnlocked) => {
      if (proUnlocked) await unlockPro(context);
      billing.getEntitlement = async () => {
        await buyPro(context, 'animals');
        return 'notOwned';
      };
      await refreshEntitlement(context);

      expect(context.database.getData()).toMatchObject({
        entitlement: { proUnlocked: true },
        settings: { themeId: 'animals' },
      });
    },
  );
});
