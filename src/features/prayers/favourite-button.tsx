import Star from 'lucide-react-native/icons/star';

import { useFavouritePrayersQuery, useSetFavouritePrayerMutation } from '../../state/prayers';
import { TOUCH_TARGET, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function FavouriteButton({ prayerId }: { prayerId: string }) {
  const { accent, text } = useTheme().colours;
  const [setFavourite] = useSetFavouritePrayerMutation();
  const isFavourite = useFavouritePrayersQuery().data?.includes(prayerId) ?? false;
  return (
    <Touchable
      role="checkbox"
      aria-label="Favourite"
      aria-checked={isFavourite}
      onPress={() => setFavourite({ prayerId, favourite: !isFavourite })}
      style={{ width: TOUCH_TARGET, alignItems: 'center' }}
    >
      <Star
        aria-hidden
        size={22}
        strokeWidth={1.6}
        color={isFavourite ? accent : text}
        fill={isFavourite ? accent : 'none'}
      />
    </Touchable>
  );
}
