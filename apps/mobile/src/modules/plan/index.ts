export const PlanNotice = () => null;
