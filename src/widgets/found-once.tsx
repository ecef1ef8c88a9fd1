import { useState, type ComponentProps } from 'react';

import { Found } from './found';

type Props<Data> = ComponentProps<typeof Found<Data>> & { query: { isFetching: boolean } };

/** For an editor, which holds the newer copy and stays drawn while a deleted record slides away. */
export function FoundOnce<Data>({ query, ...found }: Props<Data>) {
  const [held, hold] = useState<Data>();
  const fresh = query.isFetching ? undefined : query.currentData;
  if (!held && fresh) hold(fresh);
  return <Found {...found} query={{ ...query, currentData: held ?? fresh }} />;
}
