export { OperatorField } from './OperatorField';
export { useContacts } from './use-contacts';
