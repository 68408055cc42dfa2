import fruitIllustrations from '@/assets/illustrations/fruit';
import interfaceIllustrations from '@/assets/illustrations/interface';

export const ILLUSTRATIONS = { ...interfaceIllustrations, plum: fruitIllustrations.plum };
export type IllustrationName = keyof typeof ILLUSTRATIONS;
