import { countOf } from '@tandem/core/fields';
import { useState } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '@/adapters/files/pick';
import { Card } from '@/theme/content/Card';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { Spinner } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { ColumnMeanings, OpenChoices } from './PreviewSettings';
import { FirstFlights, PreviewTotals, RowProblems, WhatElseChanges } from './PreviewSummary';
import { type Settings, useImport, usePreview } from './use-import';

interface Props {
  file: PickedFile;
  onChooseAnother: () => Promise<void>;
  onCancel: () => void;
  onImported: () => void;
}

function Progress({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <View
        role="progressbar"
        aria-label="Importing"
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className="h-2 bg-accent-text" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="detail">Either every flight comes in, or none does.</Text>
    </Card>
  );
}

/** A file as it is understood, before anything of it is saved. */
export function PreviewScreen({ file, onChooseAnother, onCancel, onImported }: Props) {
  const [settings, setSettings] = useState<Settings>({});
  const { data, error, isFetching, refetch } = usePreview(file, settings);
  const { start, failure, progress } = useImport(file, onImported);
  if (progress) {
    return (
      <Screen title="Importing" aside={file.name} back="/logbook">
        <Progress {...progress} />
      </Screen>
    );
  }

  const added = data?.added ?? 0;
  const skipping = data?.problems.length ? `, skip ${countOf(data.problems.length, 'row')}` : '';
  const change = (changes: Settings) => setSettings({ ...settings, ...changes });
  const retry = isOffline(error) ? { label: 'Try again', onPress: () => refetch() } : undefined;
  const startOver =
    Object.keys(settings).length > 0
      ? { label: 'Undo my changes', onPress: () => setSettings({}) }
      : undefined;
  return (
    <Screen
      title="Check the import"
      aside={file.name}
      back={onCancel}
      problem={failure}
      actions={
        added > 0 ? (
          <Button
            label={`Import ${countOf(added, 'flight')}${skipping}`}
            busy={isFetching}
            onPress={() => void start(settings)}
          />
        ) : (
          <Button variant="secondary" label="Choose another file" onPress={onChooseAnother} />
        )
      }
    >
      {error && (
        <Notice
          tone="danger"
          title="This file was not read"
          message={describeFailure(error)}
          action={retry ?? startOver}
        />
      )}
      {!data && !error && <Spinner />}
      {data && (
        <>
          {data.question ? (
            <Notice tone="warning" message={data.question.message} />
          ) : (
            <PreviewTotals preview={data} />
          )}
          <RowProblems problems={data.problems} />
          <OpenChoices preview={data} settings={settings} onChange={change} />
          <FirstFlights flights={data.firstFlights} />
          <WhatElseChanges preview={data} />
          <ColumnMeanings preview={data} settings={settings} onChange={change} />
        </>
      )}
    </Screen>
  );
}
