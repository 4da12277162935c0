import type { Fact } from '@/theme/LeadBlock';

export const TodayFigures: (props: { extraFacts: Fact[] }) => null = () => null;
export const TodayFlights = () => null;
export const LogActions = () => null;
export const useLogbookSync = () => {};
export const usePendingCount = (): number => 0;
