export { useContacts } from './use-contacts';
