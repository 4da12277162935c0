export { DOCUMENT_ICONS } from './icons';
export { useDocuments } from './use-documents';
export { useDraftCount } from './drafts';
export { useDocumentUpkeep } from './upkeep';
