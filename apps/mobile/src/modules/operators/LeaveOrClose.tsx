import { accountApi } from '@tandem/core/api/account';
import { type Operator, operatorsApi } from '@tandem/core/api/operators';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useState } from 'react';
import { View } from 'react-native';
import { shareFile } from '@/adapters/files/files';
import { call } from '@/data/api';
import { refresh } from '@/data/freshness';
import { ItemCard } from '@/theme/content/ItemCard';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { confirm } from '@/theme/feedback/confirm';
import { describeFailure } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { showFailure, showToast } from '@/theme/feedback/toast';
import { goBack } from '@/theme/layout/navigation';
import { Sheet } from '@/theme/layout/Sheet';
import { isAdminOf } from './use-operators';

/** A call that failed may still have counted. */
function lookAgain(error: unknown): never {
  void refresh();
  throw error;
}

/** Leaves the screen before the refresh takes its operator away. */
function finish(message: string) {
  goBack('/operators');
  showToast(message);
  void refresh();
}

async function leave({ id, name }: Operator) {
  const agreed = await confirm({
    title: `Leave ${name}?`,
    message:
      'Your places on its coming shifts reopen. Past flights stay in your logbook and in its totals. Coming back takes a new invitation.',
    action: 'Leave',
    destructive: true,
  });
  if (!agreed) return;
  await call(operatorsApi.leave, { params: { id } }).catch(lookAgain);
  finish(`You left ${name}`);
}

async function exportOperator({ id, name }: Operator) {
  const { exportOperator: endpoint } = accountApi;
  const content = await call(endpoint, { params: { id } });
  await shareFile({ name: `${name}.zip`, mediaType: endpoint.download, content });
}

function ExportCard({
  operator,
  onFailure,
}: {
  operator: Operator;
  onFailure: (error: unknown) => void;
}) {
  const [packing, setPacking] = useState(false);
  return (
    <ItemCard
      icon={DownloadSimpleIcon}
      title="Export the operator"
      detail={
        packing ? 'Packing the archive…' : 'Invoices, flights, members, shifts and reservations'
      }
      onPress={() => {
        setPacking(true);
        return exportOperator(operator)
          .catch(onFailure)
          .finally(() => setPacking(false));
      }}
    />
  );
}

function CloseSheet({ operator, onClose }: { operator: Operator; onClose: () => void }) {
  const { id, name } = operator;
  const [problem, setProblem] = useState<string | null>(null);
  const showProblem = (error: unknown) => setProblem(describeFailure(error));

  async function close() {
    await call(operatorsApi.close, { params: { id } }).catch(lookAgain);
    onClose();
    finish(`${name} is closed`);
  }

  return (
    <Sheet
      title={`Close ${name} for good?`}
      problem={problem}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label="Keep it" onPress={onClose} />
          <Button
            variant="danger"
            label="Close for good"
            onPress={() => close().catch(showProblem)}
          />
        </>
      }
    >
      <Text>
        Every membership ends, coming shifts are cancelled, and reservations, drafts and company
        details are deleted. Pilots keep their flights.
      </Text>
      <Notice
        tone="warning"
        title="Export first"
        message="Its invoices must be kept for 10 years, and nobody can open them once it is closed."
      />
      <ExportCard operator={operator} onFailure={showProblem} />
    </Sheet>
  );
}

export function LeaveOrClose({ operator }: { operator: Operator }) {
  const [closing, setClosing] = useState(false);
  const runsIt = isAdminOf(operator);
  return (
    <View className="gap-3 pt-3">
      {runsIt && <ExportCard operator={operator} onFailure={showFailure} />}
      <ButtonBar>
        <Button
          compact
          variant="secondary"
          label="Leave operator"
          onPress={() => leave(operator)}
        />
        {runsIt && (
          <Button
            compact
            variant="danger"
            label="Close operator"
            onPress={() => setClosing(true)}
          />
        )}
      </ButtonBar>
      {closing && <CloseSheet operator={operator} onClose={() => setClosing(false)} />}
    </View>
  );
}
