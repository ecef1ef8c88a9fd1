import { router, type Href } from 'expo-router';

import { Button } from './button';
import { Screen } from './screen';

/** For an address that names nothing: "No such saint". */
export function NotFound({ what = 'page', parent = '/' }: { what?: string; parent?: Href }) {
  return (
    <Screen
      parent={parent}
      title={`No such ${what}`}
      subtitle="The link may be mistyped or out of date."
    >
      <Button kind="tinted" label="Go to Today" onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}
