import type { Operator } from '@tandem/core/api/operators';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { ItemCard } from '@/theme/ItemCard';
import { SectionLabel } from '@/theme/SectionLabel';
import { withSubscription } from './subscription';
import { isAdminOf } from './use-operators';

function linksOf(operator: Operator) {
  const { id } = operator;
  const forMembers = [
    { title: 'Shifts', icon: CalendarCheckIcon, href: '/shifts' },
    { title: 'Roster', icon: UsersThreeIcon, href: `/roster?operatorId=${id}` },
  ];
  const forAdmins = [
    { title: 'Reservations', icon: AddressBookIcon, href: `/reservations?operatorId=${id}` },
    { title: 'Invoices', icon: ReceiptIcon, href: `/invoices?issuerId=${id}` },
    { title: 'Fleet', icon: BackpackIcon, href: `/equipment?operatorId=${id}` },
    { title: 'Statistics', icon: ChartBarIcon, href: `/statistics?operatorId=${id}` },
  ];
  return isAdminOf(operator) ? [...forMembers, ...forAdmins] : forMembers;
}

export function CompanyLinks({ operator }: { operator: Operator }) {
  return (
    <>
      <SectionLabel>Company tools</SectionLabel>
      {linksOf(operator).map(({ title, icon, href }) => (
        <ItemCard key={title} title={title} icon={icon} onPress={() => router.push(href)} />
      ))}
      {isAdminOf(operator) && (
        <ItemCard
          title="Company details"
          detail="Name, address, IBAN and VAT"
          icon={BuildingsIcon}
          onPress={withSubscription(operator, () => router.push(`/operators/${operator.id}/edit`))}
        />
      )}
    </>
  );
}
