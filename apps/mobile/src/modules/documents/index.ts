export { useDraftCount } from './drafts/store';
export { DOCUMENT_ICONS, documentIcon } from './icons';
export { useDocumentUpkeep } from './upkeep';
export { unsentRenewalOf, useDocuments, useDocumentsToWarnOf } from './use-documents';
