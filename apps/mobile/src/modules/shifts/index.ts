import type { Fact } from '@/theme/LeadBlock';

export const useNextShiftFact = (): Fact | null => null;
export const useShiftNotices = () => {};
