import type { PilotDocument } from '@tandem/core/api/documents';
import { pagesOf } from '@tandem/core/documents';
import { countOf } from '@tandem/core/fields';
import { View } from 'react-native';
import { Text } from '@/theme/content/Text';
import { showScan } from '../navigation';
import { Slot } from '../pictures/Slot';
import { isUnsentPdf, shareAsPdf } from './saved-scans';
import { SavedScan } from './SavedScan';
import { pageName } from './wording';

const SIDE_BY_SIDE = 2;

/** A document's first pictures. Each opens at full size, where the others are a tap away. */
export function ScanPreviews({ document }: { document: PilotDocument }) {
  const pages = pagesOf(document).slice(0, SIDE_BY_SIDE);
  if (pages.length === 0) return null;
  return (
    <>
      <View className="h-60 flex-row gap-2">
        {pages.map((page, index) => {
          const press = isUnsentPdf(page.imageRef)
            ? { label: 'Share the PDF', onPress: () => shareAsPdf(document) }
            : { label: `Show ${pageName(page)}`, onPress: () => showScan(document.id, index + 1) };
          return (
            <Slot key={page.label} filled {...press}>
              <SavedScan document={document} page={page} />
            </Slot>
          );
        })}
      </View>
      {document.pdfPages ? (
        <Text variant="detail">{`PDF of ${countOf(document.pdfPages, 'page')}, kept as it came`}</Text>
      ) : null}
    </>
  );
}
