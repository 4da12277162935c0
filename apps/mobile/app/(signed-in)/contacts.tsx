export { ContactsScreen as default } from '@/modules/contacts/ContactsScreen';
