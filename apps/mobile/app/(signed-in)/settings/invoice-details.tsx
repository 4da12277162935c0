export { InvoiceDetailsScreen as default } from '@/modules/profile/InvoiceDetailsScreen';
