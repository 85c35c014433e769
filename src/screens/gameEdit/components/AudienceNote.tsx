import Notification from 'iconsax-react-native/dist/esm/Notification';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import type {EventView, GameView} from '../../../services/generated/api';
import {describeAudience} from '../describeAudience';

interface Props {
  event: EventView;
  games: GameView[];
}

/** Says who is notified of a change to `games`. */
export default function AudienceNote({event, games}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon icon={Notification} size={18} color="foreground-subtle" />
      <Text variant="caption" color="foreground-subtle" className="flex-1">
        {describeAudience(event, games)}
      </Text>
    </View>
  );
}
