export { InvitationPrompt } from './InvitationPrompt';
export { OperatorChips, useOperatorChoice } from './OperatorChips';
export { ReadOnlyNotice, withSubscription } from './subscription';
export {
  isAdminOf,
  useCompanyTools,
  useOperators,
  useOperatorsQuery,
  useRunsOperator,
} from './use-operators';
