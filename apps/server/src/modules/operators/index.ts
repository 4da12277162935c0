export {
  assertAdmin,
  assertMayRunOperator,
  assertMember,
  holdMembership,
  isActive,
} from './access';
export { findOperator, listMemberships, memberNames } from './queries';
export { memberships, operators, sharedWithCaller, type Membership } from './tables';
