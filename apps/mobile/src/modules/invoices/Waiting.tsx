import type { ComponentProps } from 'react';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';

export type Query = ComponentProps<typeof Loaded>['query'];

/** Shows only that a query is loading, has failed or is out of date. */
export function QueryState({ query }: { query: Query }) {
  return <Loaded query={query}>{() => null}</Loaded>;
}

/** Stands in for a screen whose title and buttons depend on what is still loading. */
export function Waiting({ title, query }: { title: string; query: Query }) {
  return (
    <Screen title={title} back="/invoices">
      <QueryState query={query} />
    </Screen>
  );
}
