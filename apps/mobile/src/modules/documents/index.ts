export { useDraftCount } from './drafts/store';
export { documentIcon } from './icons';
export { useDocumentUpkeep } from './upkeep';
export { unsentRenewalOf, useDocumentsToWarnOf } from './use-documents';
