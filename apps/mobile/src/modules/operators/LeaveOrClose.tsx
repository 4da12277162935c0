import { type Operator, operatorsApi } from '@tandem/core/api/operators';
import { call } from '@/data/api';
import { refresh } from '@/data/freshness';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { confirm } from '@/theme/feedback/confirm';
import { goBack } from '@/theme/layout/navigation';
import { showToast } from '@/theme/feedback/toast';
import { isAdminOf } from './use-operators';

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
  await call(operatorsApi.leave, { params: { id } });
  finish(`You left ${name}`);
}

async function close({ id, name }: Operator) {
  const agreed = await confirm({
    title: `Close ${name} for good?`,
    message:
      'Every membership ends, coming shifts are cancelled and reservations are deleted. Nobody can open its invoices or statistics afterwards, so save the invoices first: they must be kept for 10 years. Pilots keep their flights.',
    action: 'Close for good',
    cancel: 'Keep it',
    destructive: true,
  });
  if (!agreed) return;
  await call(operatorsApi.close, { params: { id } });
  finish(`${name} is closed`);
}

export function LeaveOrClose({ operator }: { operator: Operator }) {
  return (
    <ButtonBar className="pt-3">
      <Button compact variant="secondary" label="Leave operator" onPress={() => leave(operator)} />
      {isAdminOf(operator) && (
        <Button compact variant="danger" label="Close operator" onPress={() => close(operator)} />
      )}
    </ButtonBar>
  );
}
