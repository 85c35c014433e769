import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import Location from 'iconsax-react-native/dist/esm/Location';
import Notification from 'iconsax-react-native/dist/esm/Notification';
import Ranking from 'iconsax-react-native/dist/esm/Ranking';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '../components/ui/Icon';
import ScaleOnChange from '../components/ui/ScaleOnChange';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import {joinClasses} from '../utils/joinClasses';
import type {EventTabParamList} from './types';

const TAB_ICONS = {
  Schedule: Calendar,
  Brackets: Cup,
  Standings: Ranking,
  Venue: Location,
  Inbox: Notification,
};
const MAX_BADGE_COUNT = 9;

interface Props {
  name: keyof EventTabParamList;
  isSelected: boolean;
  hasLabel: boolean;
  badgeCount: number;
  onPress: () => void;
}

export default function EventTabButton({
  name,
  isSelected,
  hasLabel,
  badgeCount,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('event');
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'background' : 'foreground-subtle';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('unreadTab', {label, count: badgeCount}) : label
      }
      onPress={onPress}
      className={joinClasses(
        'h-12 min-w-11 grow justify-center rounded-full',
        isSelected && 'shrink',
      )}>
      <ScaleOnChange value={isSelected} initialScale={0.85}>
        <View
          className={joinClasses(
            'h-12 flex-row items-center justify-center gap-1.5 rounded-full',
            isSelected ? 'bg-foreground px-1' : 'bg-transparent',
          )}>
          <View>
            <Icon icon={TAB_ICONS[name]} size={22} color={color} isFilled />
            {badgeCount > 0 && (
              <View className="absolute -right-1 -top-2 min-w-[17px] items-center rounded-full bg-danger px-1">
                <Text
                  variant="captionStrong"
                  color="on-danger"
                  maxFontSizeMultiplier={1}
                  numberOfLines={1}>
                  {badgeCount > MAX_BADGE_COUNT
                    ? `${MAX_BADGE_COUNT}+`
                    : badgeCount}
                </Text>
              </View>
            )}
          </View>
          {hasLabel && (
            <Text
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="shrink">
              {label}
            </Text>
          )}
        </View>
      </ScaleOnChange>
    </Touchable>
  );
}
