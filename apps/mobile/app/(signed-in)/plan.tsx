export { PlanScreen as default } from '@/modules/plan/PlanScreen';
