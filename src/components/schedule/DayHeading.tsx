import {t} from 'i18next';
import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {MAX_HEADER_FONT_SCALE} from '../../theme/fontScales';
import {formatDate} from '../../utils/dateFormat';
import OptionSheet from '../sheets/OptionSheet';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export function formatScheduleDate(date: string | null): string {
  return date ? formatDate(date) : t('game.timeToBeAnnounced');
}

interface Props {
  date: string | null;
  dates: (string | null)[];
  accessory?: ReactNode;
  onSelect: (date: string | null) => void;
}

/** Names the visible day and, when there are several, opens a sheet to select another. */
export default function DayHeading({
  date,
  dates,
  accessory,
  onSelect,
}: Props): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  const [isOpen, setIsOpen] = useState(false);
  const day = formatScheduleDate(date);
  return (
    <View
      className="-mt-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3"
      style={{paddingHorizontal}}>
      {dates.length > 1 ? (
        <Touchable
          aria-label={t('event:schedule.changeDay', {day})}
          onPress={() => setIsOpen(true)}
          className="min-h-11 max-w-full flex-row items-center gap-1.5">
          <Text
            variant="title"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="shrink">
            {day}
          </Text>
          <Icon icon={ArrowDown2} size={16} />
        </Touchable>
      ) : (
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="max-w-full py-2.5">
          {day}
        </Text>
      )}
      {accessory}
      <OptionSheet
        isOpen={isOpen}
        title={t('event:schedule.selectDay')}
        options={dates.map(value => ({
          value,
          label: formatScheduleDate(value),
        }))}
        value={date}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
