import type { Site } from '@tandem/core/api/sites';
import { joined } from '@tandem/core/fields';
import { coordinatesOf } from '@tandem/core/sites';
import type { Logbook } from '@tandem/core/sync';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { useState } from 'react';
import { useProfile } from '@/data/account';
import { withPlan } from '@/data/plan';
import { isAdminOf, useOperators } from '@/modules/operators';
import {
  archivedLast,
  archivePill,
  OutboxNotice,
  refreshLogbook,
  useLogbookQuery,
} from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { ItemCard } from '@/theme/content/ItemCard';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { PlaceCard } from './PlaceCard';
import { SiteSheet } from './SiteSheet';

function detailOf({ altitudeM, lat, timezone, operatorId }: Site, { names }: Logbook) {
  const place = joined(
    altitudeM !== null && `${altitudeM} m`,
    timezone,
    lat === null && 'no coordinates',
  );
  return operatorId ? `${place}\nShared with ${names.get(operatorId) ?? 'an operator'}` : place;
}

function SharedSiteSheet({ site, onClose }: { site: Site; onClose: () => void }) {
  const place = coordinatesOf(site);
  return (
    <Sheet title={site.name} onClose={onClose}>
      {place && <PlaceCard place={place} />}
      <Text colour="muted">
        {site.operatorId
          ? 'This site belongs to an operator, and only its admins can change it.'
          : 'You see this site because a shift is held there. Only its owner can change it.'}
      </Text>
    </Sheet>
  );
}

export function SitesScreen() {
  const [open, setOpen] = useState<{ id?: string } | null>(null);
  const query = useLogbookQuery('sites');
  const opened = query.data?.sites.find(({ id }) => id === open?.id);
  const close = () => setOpen(null);
  const adminOf = useOperators().filter(isAdminOf);
  const pilotId = useProfile().id;
  const mayEdit = ({ operatorId, ownerId }: Site) =>
    operatorId ? adminOf.some(({ id }) => id === operatorId) : ownerId === pilotId;
  return (
    <Screen
      title="Sites"
      onRefresh={refreshLogbook}
      actions={<Button label="Add a site" onPress={withPlan(() => setOpen({}))} />}
    >
      <OutboxNotice about="sites" />
      <Loaded
        query={query}
        isEmpty={({ sites }) => sites.length === 0}
        empty={
          <Empty
            icon={MountainsIcon}
            title="No sites yet"
            message="Add the launches that you fly from. With coordinates, flights there get their weather."
          />
        }
      >
        {(logbook) =>
          archivedLast(logbook.sites).map((site) => (
            <ItemCard
              key={site.id}
              icon={MountainsIcon}
              title={site.name}
              detail={detailOf(site, logbook)}
              pill={archivePill(site, logbook)}
              onPress={() => setOpen({ id: site.id })}
            />
          ))
        }
      </Loaded>
      {opened && !mayEdit(opened) ? (
        <SharedSiteSheet site={opened} onClose={close} />
      ) : (
        open && <SiteSheet site={opened} onClose={close} />
      )}
    </Screen>
  );
}
