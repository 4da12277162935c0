export { DocumentsScreen as default } from '@/modules/documents/saved/DocumentsScreen';
