export { assertAdmin, assertMayRunOperator, assertMember } from './access';
export { memberships, operators, sharedWithCaller } from './tables';
