import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';

import { IconButton } from '../ui/button';

export function SearchButton() {
  return <IconButton label="Search" icon={Search} onPress={() => router.push('/search')} />;
}
