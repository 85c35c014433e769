import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState, type JSX} from 'react';
import {Keyboard, Pressable} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DateTimePickerProps} from '../PlatformServices';

const VALUE_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const SPOKEN_PATTERNS = {date: 'PPPP', time: 'p'};

/** A date without a daylight saving transition, so that every time of day exists on it. */
const TIME_REFERENCE_DATE = '2001-01-01';

export default function NativeDateTimePicker({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  children,
}: DateTimePickerProps): JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  const selectedDate = parseOptionalDate(
    value && mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value,
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmSelection(date: Date): void {
    setIsOpen(false);
    onChange(format(date, VALUE_PATTERNS[mode]));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={
          selectedDate && format(selectedDate, SPOKEN_PATTERNS[mode])
        }
        className="active:opacity-70"
        onPress={openPicker}>
        {children}
      </Pressable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={selectedDate ?? parseOptionalDate(minimumDate)}
        minimumDate={parseOptionalDate(minimumDate)}
        maximumDate={parseOptionalDate(maximumDate)}
        onConfirm={confirmSelection}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

function parseOptionalDate(isoText: string | undefined): Date | undefined {
  return isoText ? parseISO(isoText) : undefined;
}
