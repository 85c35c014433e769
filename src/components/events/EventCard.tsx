import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EventState, EventSummary} from '../../services/generated/api';
import type {Tone} from '../../theme/tones';
import {useIsLargeText} from '../../theme/useIsLargeText';
import {formatEventDates} from '../../utils/dateFormat';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Subtitle from '../ui/Subtitle';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import DateTile from './DateTile';

const STATE_TONES: Record<EventState, Tone> = {
  draft: 'caution',
  published: 'rule',
  in_progress: 'accent',
  complete: 'neutral',
};

interface Props {
  event: Pick<
    EventSummary,
    'name' | 'city' | 'startDate' | 'endDate' | 'state'
  >;
  onPress: () => void;
  /** A line below the dates. */
  note?: string;
  /** A tag after the event's state. */
  extraTag?: ReactNode;
  /** A control that replaces the chevron. */
  trailing?: ReactNode;
}

export default function EventCard({
  event,
  onPress,
  note,
  extraTag,
  trailing,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card hasPadding={false} className="flex-row items-center pr-2">
      <Touchable
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3.5 rounded-card py-4 pl-4 pr-2">
        {!isLargeText && <DateTile date={event.startDate} />}
        <View className="flex-1 gap-0.5">
          <Text variant="headline">{event.name}</Text>
          {/* Separate elements keep a line break out of the dates. */}
          <View className="flex-row flex-wrap gap-x-1">
            <Subtitle text={`${event.city} ·`} />
            <Subtitle text={formatEventDates(event.startDate, event.endDate)} />
          </View>
          {note ? (
            <Text variant="captionStrong" color="accent-text">
              {note}
            </Text>
          ) : null}
          <View className="mt-0.5 flex-row flex-wrap gap-1.5">
            <Tag
              label={t(`eventStates.${event.state}`)}
              tone={STATE_TONES[event.state]}
            />
            {extraTag}
          </View>
        </View>
        {!trailing && <Icon icon={ArrowRight2} size={16} />}
      </Touchable>
      {trailing}
    </Card>
  );
}
