import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import type {GameView} from '../../../services/generated/api';
import {formatDayAndTime} from '../../../utils/dateFormat';
import type {EventNames} from '../../../utils/eventLookup';
import {formatStage} from '../../../utils/gameFormat';
import {joinDetails} from '../../../utils/joinDetails';

interface Props {
  game: GameView;
  names: EventNames;
  timeZone: string;
}

export default function BlockedGameNote({
  game,
  names,
  timeZone,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-rule-tint px-3 py-2">
      <Icon icon={Cup} size={16} color="rule-text" isFilled />
      <Text variant="captionStrong" color="rule-text" className="flex-1">
        {t('reviews.blockedGame', {
          game: joinDetails(
            formatStage(game, names),
            game.start && formatDayAndTime(game.start, timeZone),
          ),
        })}
      </Text>
    </View>
  );
}
