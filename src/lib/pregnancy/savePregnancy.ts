import type { Pregnancy } from '@/types/pregnancy';

import type { AppContext } from '../appContext';
import { createTimestamp } from '../dates/timestamp';
import { getWritablePregnancy } from './getWritablePregnancy';
import type { PregnancyView } from './pregnancyView';
import type { PregnancyDetails } from './setupForm';

/** The new pregnancy becomes the active one, which archives the previous one. */
export function createPregnancy(
  { database, services }: AppContext,
  details: PregnancyDetails,
): Promise<void> {
  return database.write((writer, { pregnancyList: list }) => {
    const createdAt = createTimestamp();
    const pregnancy: Pregnancy = {
      ...details,
      id: services.device.createId(),
      outcome: { type: 'expecting' },
      createdAt,
      updatedAt: createdAt,
    };
    return writer.putRecord({
      kind: 'pregnancyList',
      data: {
        ...list,
        pregnancies: [...list.pregnancies, pregnancy],
        activePregnancyId: pregnancy.id,
      },
    });
  });
}

export function updatePregnancy(
  { database }: AppContext,
  pregnancyId: string,
  changes: Partial<PregnancyDetails & Pick<Pregnancy, 'outcome'>>,
): Promise<void> {
  return database.write((writer, { pregnancyList: list }) => {
    const { pregnancy, birth } = getWritablePregnancy(list, pregnancyId);
    const updatedPregnancy = {
      ...pregnancy,
      ...changes,
      updatedAt: createTimestamp(pregnancy.updatedAt),
    };
    if (birth && updatedPregnancy.outcome.type !== birth.type)
      updatedPregnancy.previousBirth = birth;
    const pregnancies = list.pregnancies.map((item) =>
      item === pregnancy ? updatedPregnancy : item,
    );
    return writer.putRecord({ kind: 'pregnancyList', data: { ...list, pregnancies } });
  });
}

/** After a birth the displayed name is the birth's, so that name changes too. */
export function updatePregnancyDetails(
  context: AppContext,
  { id, birth }: PregnancyView,
  details: PregnancyDetails,
): Promise<void> {
  if (!birth) return updatePregnancy(context, id, details);
  return updatePregnancy(context, id, {
    ...details,
    outcome: { ...birth, name: details.babyName },
  });
}

/** Archives every other pregnancy. `null` archives all of them. */
export function setActivePregnancy(
  { database }: AppContext,
  pregnancyId: string | null,
): Promise<void> {
  return database.write((writer, { pregnancyList: list }) => {
    if (pregnancyId !== null && !list.pregnancies.some(({ id }) => id === pregnancyId)) {
      throw new Error(`No pregnancy exists for pregnancyId ${pregnancyId}`);
    }
    return writer.putRecord({
      kind: 'pregnancyList',
      data: { ...list, activePregnancyId: pregnancyId },
    });
  });
}
