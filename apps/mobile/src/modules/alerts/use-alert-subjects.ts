import { alertSubjects } from '@tandem/core/alerts';
import { useDocumentsToWarnOf } from '@/modules/documents';
import { useInspectedEquipment } from '@/modules/equipment';

/** All that has a date, soonest first. It is `complete` once documents and equipment are known. */
export function useAlertSubjects() {
  const documents = useDocumentsToWarnOf();
  const equipment = useInspectedEquipment();
  return {
    subjects: alertSubjects({ documents, equipment }),
    complete: documents !== undefined && equipment !== undefined,
  };
}
