export { findContacts } from './queries';
