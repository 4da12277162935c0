import type { Operator } from '@tandem/core/api/operators';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { Button } from '@/theme/Button';
import { ButtonBar } from '@/theme/ButtonBar';
import { withSubscription } from './subscription';
import { isAdminOf } from './use-operators';

function linksOf(operator: Operator) {
  const { id } = operator;
  const forMembers = [
    { label: 'Shifts', icon: CalendarCheckIcon, href: '/shifts' },
    { label: 'Roster', icon: UsersThreeIcon, href: `/roster?operatorId=${id}` },
  ];
  const forAdmins = [
    { label: 'Reservations', icon: AddressBookIcon, href: `/reservations?operatorId=${id}` },
    { label: 'Invoices', icon: ReceiptIcon, href: `/invoices?issuerId=${id}` },
    { label: 'Fleet', icon: BackpackIcon, href: `/equipment?operatorId=${id}` },
    { label: 'Statistics', icon: ChartBarIcon, href: `/statistics?operatorId=${id}` },
  ];
  return isAdminOf(operator) ? [...forMembers, ...forAdmins] : forMembers;
}

export function CompanyLinks({ operator }: { operator: Operator }) {
  const edit = withSubscription(operator, () => router.push(`/operators/${operator.id}/edit`));
  return (
    <ButtonBar>
      {linksOf(operator).map(({ href, ...link }) => (
        <Button
          key={href}
          compact
          variant="secondary"
          {...link}
          onPress={() => router.push(href)}
        />
      ))}
      {isAdminOf(operator) && (
        <Button
          compact
          variant="secondary"
          label="Company details"
          icon={BuildingsIcon}
          onPress={edit}
        />
      )}
    </ButtonBar>
  );
}
