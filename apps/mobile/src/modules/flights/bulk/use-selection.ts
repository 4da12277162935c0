import type { FlightFilter } from '@tandem/core/api/flights';
import type { FlightSelection } from '@tandem/core/api/flights-bulk';
import { useState } from 'react';

interface Ticks {
  /** The filter that they were made under. They never outlive it, or hidden flights would change. */
  filter: FlightFilter;
  all: boolean;
  /** The ticked flights, or with `all` those that are not. */
  ids: ReadonlySet<string>;
}

const NONE = { all: false, ids: new Set<string>() };

/** Which flights are ticked, out of the `inView` that the filter shows. */
export function useSelection(filter: FlightFilter, inView: number) {
  const [ticks, setTicks] = useState<Ticks | null>(null);
  const { all, ids } = ticks?.filter === filter ? ticks : NONE;

  function toggle(id: string) {
    const toggled = new Set(ids);
    if (!toggled.delete(id)) toggled.add(id);
    setTicks({ filter, all, ids: toggled });
  }

  const flights: FlightSelection = all ? { filter, except: [...ids] } : { ids: [...ids] };
  return {
    active: ticks !== null,
    count: all ? inView - ids.size : ids.size,
    flights,
    start: (withAll = false) => setTicks({ ...NONE, filter, all: withAll }),
    stop: () => setTicks(null),
    tickOf: (id: string) => ({ ticked: all !== ids.has(id), onToggle: () => toggle(id) }),
  };
}

export type Selection = ReturnType<typeof useSelection>;
