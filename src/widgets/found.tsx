import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '../ui/not-found';
import { ScreenFrame } from '../ui/screen';
import { Loaded, type Query } from './loaded';

interface Props<Data> {
  query: Query<Data>;
  /** As in "No such saint". */
  what: string;
  parent: Href;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** The screen of whatever an address names, or else a loading, failed or not-found screen. */
export function Found<Data>({ query, what, parent, children }: Props<Data>) {
  if (query.currentData === null) return <NotFound what={what} parent={parent} />;
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <ScreenFrame parent={parent}>
      <Loaded query={query}>{() => null}</Loaded>
    </ScreenFrame>
  );
}
