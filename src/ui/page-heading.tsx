import type { ComponentProps } from 'react';

import { Text } from './text';

export type PageHeadingProps = Omit<ComponentProps<typeof Text>, 'level' | 'children'> & {
  children: string;
};

/** A screen's one first-level heading. A phone moves the screen reader to a new screen itself. */
export function PageHeading(props: PageHeadingProps) {
  return <Text variant="title" {...props} level={1} />;
}
