export { PlanNotice } from './PlanNotice';
