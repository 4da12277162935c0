export { assertAdmin, assertMayRunOperator, assertMember, holdMembership } from './access';
export { leaveEveryOperator } from './erasure';
export { listMemberships, memberNames } from './queries';
export { memberships, operators, sharedWithCaller } from './tables';
