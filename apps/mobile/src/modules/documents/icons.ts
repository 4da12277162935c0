import type { DocumentType } from '@tandem/core/api/documents';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { Glyph } from '@/theme/content/Icon';

const ICONS: Partial<Record<DocumentType, Glyph>> = {
  licence: IdentificationCardIcon,
  medical: FirstAidIcon,
  insurance: ShieldCheckIcon,
};

export const documentIcon = (type: DocumentType) => ICONS[type] ?? FileTextIcon;
