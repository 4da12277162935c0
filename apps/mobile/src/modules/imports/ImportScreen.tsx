import { MAX_UPLOAD_BYTES } from '@tandem/core/api/endpoint';
import { importsApi, MAX_IMPORT_FLIGHTS } from '@tandem/core/api/imports';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { useState } from 'react';
import { type PickedFile, pickFile } from '@/adapters/files/pick';
import { withPlan } from '@/data/plan';
import { useApi } from '@/data/queries';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { ImportCard } from './ImportCard';
import { PreviewScreen } from './PreviewScreen';

const LIMITS = `${MAX_IMPORT_FLIGHTS.toLocaleString('en')} flights and ${MAX_UPLOAD_BYTES / 2 ** 20} MB`;

export function ImportScreen() {
  const imports = useApi(importsApi.list, {});
  const [file, setFile] = useState<PickedFile | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [justImported, setJustImported] = useState(false);

  async function choose() {
    // Phones name the type of a CSV file in too many ways to filter by it.
    const picked = await pickFile(['*/*']);
    if (!picked) return;
    const isTooLarge = (picked.bytes ?? 0) > MAX_UPLOAD_BYTES;
    setProblem(isTooLarge ? `That file is too large. One can hold ${LIMITS}` : null);
    setFile(isTooLarge ? null : picked);
  }

  function finish() {
    setFile(null);
    setJustImported(true);
  }

  if (file) {
    return (
      <PreviewScreen
        key={file.uri}
        file={file}
        onChooseAnother={choose}
        onCancel={() => setFile(null)}
        onImported={finish}
      />
    );
  }
  return (
    <Screen
      title="Import"
      back="/logbook"
      problem={problem}
      actions={
        <>
          <Button
            variant={justImported ? 'secondary' : 'primary'}
            label="Choose a file"
            onPress={withPlan(choose)}
          />
          {justImported && <Button label="See the logbook" onPress={() => goBack('/logbook')} />}
        </>
      }
    >
      {!justImported && (
        <Empty
          icon={FileArrowUpIcon}
          title="Bring your old log"
          message={`Your own spreadsheet as XLSX or CSV, or an export from Flightbook, Logfly or this app, up to ${LIMITS}. You see what will come in before anything is saved.`}
        />
      )}
      <Loaded query={imports}>
        {({ items }) => (
          <>
            {items.length > 0 && <SectionLabel>Imported so far</SectionLabel>}
            {items.map((each) => (
              <ImportCard
                key={each.id}
                flightImport={each}
                onUndone={() => setJustImported(false)}
              />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
