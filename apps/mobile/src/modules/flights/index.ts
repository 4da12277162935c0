import type { Fact } from '@/theme/LeadBlock';

export const TodayFigures: (props: { extraFacts: Fact[] }) => null = () => null;
export const TodayFlights = () => null;
export const LogActions = () => null;
export { useLogbookSync, usePendingCount } from '@/modules/sync';
export { markReviewAsked, useTodaysFlights } from './today';
