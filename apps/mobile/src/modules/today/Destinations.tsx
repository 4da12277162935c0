import { type Href, router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { View } from 'react-native';
import { useCompanyTools } from '@/modules/operators';
import { Card } from '@/theme/Card';
import { type Glyph, IconSquare } from '@/theme/Icon';
import { Text } from '@/theme/Text';

interface Destination {
  label: string;
  href: Href;
  icon: Glyph;
  /** The company tool that the pilot must have to see it. */
  needs?: 'roster' | 'reservations';
}

const DESTINATIONS: Destination[] = [
  { label: 'Logbook', href: '/logbook', icon: BookOpenIcon },
  { label: 'Documents', href: '/documents', icon: IdentificationCardIcon },
  { label: 'Invoices', href: '/invoices', icon: ReceiptIcon },
  { label: 'Equipment', href: '/equipment', icon: BackpackIcon },
  { label: 'Shifts', href: '/shifts', icon: CalendarCheckIcon },
  { label: 'Statistics', href: '/statistics', icon: ChartBarIcon },
  { label: 'Roster', href: '/roster', icon: UsersThreeIcon, needs: 'roster' },
  { label: 'Reservations', href: '/reservations', icon: AddressBookIcon, needs: 'reservations' },
  { label: 'Operators', href: '/operators', icon: BuildingsIcon },
];

export function Destinations() {
  const tools = useCompanyTools();
  return (
    <View role="navigation" className="flex-row flex-wrap gap-2.5">
      {DESTINATIONS.filter(({ needs }) => !needs || tools[needs]).map(({ label, href, icon }) => (
        <Card
          key={label}
          bare
          className="min-w-[30%] grow items-center gap-2 px-1 py-3"
          onPress={() => router.push(href)}
        >
          <IconSquare icon={icon} />
          <Text variant="caption">{label}</Text>
        </Card>
      ))}
    </View>
  );
}
