export { forgetClosedOperators, leaveEveryOperator } from './erasure';
export { listMembers } from './queries';
