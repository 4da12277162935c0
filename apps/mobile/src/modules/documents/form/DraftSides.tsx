import { type Side, SIDES } from '@tandem/core/api/documents';
import { countOf } from '@tandem/core/fields';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/theme/content/Card';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { useRoom } from '@/theme/layout/use-room';
import { useColours } from '@/theme/look/skin';
import { type Draft, type DraftPdf, isPdf, photoOf, scanOf } from '../drafts/draft';
import { framingOf } from '../drafts/pictures';
import { changeScan } from '../drafts/scans';
import { SideSlot } from './SideSlot';

function describePdf({ reading }: DraftPdf) {
  if (!reading) return 'Tap the PDF to replace it';
  const { page, pages } = reading;
  return `PDF of ${countOf(pages, 'page')}${pages > 1 ? `, read from page ${page}` : ''}`;
}

/** The front and the back as they will be kept. */
export function DraftSides({ draft, isReading }: { draft: Draft; isReading: boolean }) {
  const colours = useColours();
  const { cramped } = useRoom();
  const scans = SIDES.flatMap((side) => scanOf(draft, side) ?? []);
  const pdf = scans.find(isPdf);
  const sides: readonly Side[] = pdf && scans.length === 1 && !draft.isEdit ? ['front'] : SIDES;
  const cutByReader = SIDES.flatMap((side) => photoOf(draft, side) ?? []).filter(
    ({ framing, reading }) => !framing && reading?.corners,
  );

  async function keepWhole() {
    for (const photo of cutByReader) {
      await changeScan(draft.id, photo.name, { framing: { ...framingOf(photo), corners: null } });
    }
  }

  function status() {
    if (isReading) return pdf ? 'Reading the PDF…' : 'Reading the photo…';
    if (cutByReader.length > 0) return 'Straightened';
    return pdf ? describePdf(pdf) : 'Tap a photo to crop or rotate it';
  }

  return (
    <Card bare className="p-3">
      <View className={`flex-row gap-2 ${scans.length > 0 || draft.isEdit ? 'h-32' : 'h-20'}`}>
        {sides.map((side) => (
          <SideSlot key={side} draft={draft} side={side} />
        ))}
      </View>
      {/* One height for all that it says, so that the form does not jump when the reading comes. */}
      {scans.length > 0 && (
        <View className="-mb-3 min-h-12 flex-row items-center gap-2 pl-1">
          {isReading && <ActivityIndicator aria-hidden color={colours['accent-text']} />}
          <Text variant="detail" aria-live="polite" className="flex-1">
            {status()}
          </Text>
          {cutByReader.length > 0 && (
            <Button
              compact
              variant="quiet"
              label={cramped ? 'Undo' : 'Use whole photo'}
              className="-mr-3"
              onPress={keepWhole}
            />
          )}
        </View>
      )}
    </Card>
  );
}
