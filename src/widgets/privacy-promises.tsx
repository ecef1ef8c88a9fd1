import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { RowCard } from '../ui/card';
import { Row } from '../ui/row';

export function PrivacyPromises() {
  return (
    <RowCard>
      <Row
        icon={Smartphone}
        title="It stays on this device"
        detail="Your prayer and your journal are never sent anywhere."
      />
      <Row
        icon={EyeOff}
        title="Nobody is watching"
        detail="No account, no ads, no tracking, and nothing collected."
      />
      <Row
        icon={WifiOff}
        title="It works offline"
        detail="The whole Bible and every prayer are in the app."
      />
    </RowCard>
  );
}
