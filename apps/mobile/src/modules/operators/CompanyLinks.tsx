import type { Operator } from '@tandem/core/api/operators';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { useRoom } from '@/theme/layout/use-room';
import { withSubscription } from './subscription';
import { isAdminOf } from './use-operators';

function linksOf(operator: Operator) {
  const { id } = operator;
  const open = (href: string) => () => router.push(href);
  const forMembers = [
    { label: 'Shifts', icon: CalendarCheckIcon, onPress: open(`/shifts?operatorId=${id}`) },
    { label: 'Roster', icon: UsersThreeIcon, onPress: open(`/roster?operatorId=${id}`) },
  ];
  const edit = withSubscription(operator, open(`/operators/${id}/edit`));
  const forAdmins = [
    {
      label: 'Reservations',
      icon: AddressBookIcon,
      onPress: open(`/reservations?operatorId=${id}`),
    },
    { label: 'Invoices', icon: ReceiptIcon, onPress: open(`/invoices?issuerId=${id}`) },
    { label: 'Fleet', icon: BackpackIcon, onPress: open(`/equipment?operatorId=${id}`) },
    { label: 'Statistics', icon: ChartBarIcon, onPress: open(`/statistics?operatorId=${id}`) },
    { label: 'Company details', icon: BuildingsIcon, onPress: edit },
  ];
  return isAdminOf(operator) ? [...forMembers, ...forAdmins] : forMembers;
}

export function CompanyLinks({ operator }: { operator: Operator }) {
  const width = useRoom().cramped ? 'basis-full' : 'basis-[45%]';
  return (
    <ButtonBar>
      {linksOf(operator).map((link) => (
        <Button key={link.label} compact variant="secondary" className={width} {...link} />
      ))}
    </ButtonBar>
  );
}
