import { type Invitation, operatorsApi } from '@tandem/core/api/operators';
import { ROLE_PHRASES } from '@tandem/core/operators';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { View } from 'react-native';
import { send } from '@/data/api';
import { useApi } from '@/data/queries';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { IconSquare } from '@/theme/content/Icon';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { useRoom } from '@/theme/layout/use-room';

function InvitationCard({ operatorId, operatorName, role }: Invitation) {
  const { cramped } = useRoom();
  const params = { id: operatorId };

  async function accept() {
    await send(operatorsApi.accept, { params });
    showToast(`You joined ${operatorName}`);
  }

  async function decline() {
    const agreed = await confirm({
      title: 'Decline this invitation?',
      message: `To join ${operatorName} later, you will need a new one.`,
      action: 'Decline',
      destructive: true,
    });
    if (agreed) await send(operatorsApi.decline, { params });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!cramped && <IconSquare icon={EnvelopeSimpleIcon} />}
        <View className="flex-1">
          <Text variant="strong">{`${operatorName} invites you`}</Text>
          <Text variant="detail">
            {`Join as ${ROLE_PHRASES[role]}. They will see your name and the flights you log for them.`}
          </Text>
        </View>
      </View>
      <ButtonBar>
        <Button compact variant="secondary" label="Decline" onPress={decline} />
        <Button compact label="Accept" onPress={accept} />
      </ButtonBar>
    </Card>
  );
}

export function InvitationPrompt() {
  const { data } = useApi(operatorsApi.invitations, {});
  return data?.items.map((invitation) => (
    <InvitationCard key={invitation.operatorId} {...invitation} />
  ));
}
