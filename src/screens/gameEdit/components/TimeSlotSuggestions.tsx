import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import FieldFrame from '../../../components/fields/FieldFrame';
import OptionSheet from '../../../components/sheets/OptionSheet';
import LoadingState from '../../../components/states/LoadingState';
import Skeleton from '../../../components/states/Skeleton';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useGetFreeTimeSlots} from '../../../hooks/moves/useGetFreeTimeSlots';
import type {EventView, TimeSlot} from '../../../services/generated/api';
import type {TimeSlotSubject} from '../../../services/moveService';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {formatDayAndTime} from '../../../utils/dateFormat';
import {formatTimeAndField} from '../../../utils/gameFormat';
import {joinClasses} from '../../../utils/joinClasses';
import {selectSuggestions} from '../selectSuggestions';
import {isSameTimeSlot, type OptionalTimeSlot} from '../timeSlotDraft';

interface Props {
  event: EventView;
  subject: TimeSlotSubject;
  currentTimeSlot: OptionalTimeSlot;
  selectedTimeSlot: TimeSlot | undefined;
  onSelect: (timeSlot: TimeSlot) => void;
}

export default function TimeSlotSuggestions({
  event,
  subject,
  currentTimeSlot,
  selectedTimeSlot,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const {timeZone} = event.venue;
  const names = useEventNames(event.id);
  const {
    data: timeSlots = [],
    isLoading,
    error,
  } = useGetFreeTimeSlots(event.id, subject);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const suggestions = selectSuggestions(timeSlots, currentTimeSlot);
  const emptyHint = t(
    error ? 'timeSlot.suggestionsUnavailable' : 'timeSlot.noSuggestions',
  );

  return (
    <FieldFrame
      label={t('timeSlot.suggestions')}
      labelAccessory={
        timeSlots.length > suggestions.length && (
          <Button
            label={t('timeSlot.allSuggestions', {count: timeSlots.length})}
            variant="plain"
            size="small"
            className="-my-2.5 -mr-4"
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
      hint={!isLoading && timeSlots.length === 0 ? emptyHint : undefined}>
      {isLoading && (
        <LoadingState>
          <Skeleton className="h-[52px]" />
          <Skeleton className="h-[52px]" />
        </LoadingState>
      )}
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map(timeSlot => {
          const isSelected = isSameTimeSlot(timeSlot, selectedTimeSlot);
          return (
            <Touchable
              key={timeSlot.start}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatTimeAndField(timeSlot, names, timeZone)}
              onPress={() => onSelect(timeSlot)}
              className={joinClasses(
                'min-h-[52px] grow justify-center rounded-field px-3 py-2',
                isLargeText ? 'w-full' : 'basis-[45%]',
                isSelected ? 'bg-foreground' : 'bg-surface-variant',
              )}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'background' : 'foreground'}>
                {formatDayAndTime(timeSlot.start, timeZone)}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'background' : 'foreground-subtle'}>
                {names.getFieldName(timeSlot.fieldId)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {isSheetOpen && (
        <OptionSheet
          isOpen
          title={t('timeSlot.suggestions')}
          subtitle={t('timeSlot.suggestionsSubtitle')}
          options={timeSlots.map((timeSlot, index) => ({
            value: index,
            label: formatTimeAndField(timeSlot, names, timeZone),
          }))}
          value={timeSlots.findIndex(timeSlot =>
            isSameTimeSlot(timeSlot, selectedTimeSlot),
          )}
          onSelect={index => timeSlots[index] && onSelect(timeSlots[index])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
