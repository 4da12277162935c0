import { clsx } from 'clsx';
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
import { Card } from '@/theme/content/Card';
import { type Glyph, IconSquare } from '@/theme/content/Icon';
import { ItemCard } from '@/theme/content/ItemCard';
import { Text } from '@/theme/content/Text';
import { useRoom } from '@/theme/layout/use-room';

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
];

const OPERATORS: Destination = { label: 'Operators', href: '/operators', icon: BuildingsIcon };

export function Destinations() {
  const tools = useCompanyTools();
  const { cramped } = useRoom();
  const own = DESTINATIONS.filter(({ needs }) => !needs || tools[needs]);
  // A solo pilot's Operators would be alone on its line, so it takes the line and explains itself.
  const tiles = tools.roster ? [...own, OPERATORS] : own;

  return (
    <View role="navigation" className="gap-2 pt-2">
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ label, href, icon }) => (
          <Card
            key={label}
            bare
            className={clsx(
              'grow items-center gap-2 py-3',
              cramped ? 'basis-[45%]' : 'basis-[30%]',
            )}
            onPress={() => router.push(href)}
          >
            <IconSquare icon={icon} />
            <Text variant="caption">{label}</Text>
          </Card>
        ))}
      </View>
      {!tools.roster && (
        <ItemCard
          icon={OPERATORS.icon}
          title={OPERATORS.label}
          detail="The companies you fly for"
          onPress={() => router.push(OPERATORS.href)}
        />
      )}
    </View>
  );
}
