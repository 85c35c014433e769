import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../hooks/runtime/usePlatformServices';
import type {DateTimePickerProps} from '../../platform/PlatformServices';
import {formatDate, formatTimeOfDay} from '../../utils/dateFormat';
import FieldFrame, {type FieldProps} from './FieldFrame';
import FieldValue from './FieldValue';

const MODES = {
  date: {
    icon: Calendar,
    placeholderKey: 'fields.chooseDate',
    formatValue: (date: string) => formatDate(date, 'full'),
  },
  time: {
    icon: Clock,
    placeholderKey: 'fields.chooseTime',
    formatValue: formatTimeOfDay,
  },
} as const;

export type DateTimeFieldProps = FieldProps &
  Omit<DateTimePickerProps, 'children'> & {placeholder?: string};

export default function DateTimeField({
  labelAccessory,
  hint,
  error,
  className,
  placeholder,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {DateTimePicker} = usePlatformServices();
  const {mode, label, value} = pickerProps;
  const {icon, placeholderKey, formatValue} = MODES[mode];
  return (
    <FieldFrame
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
      className={className}>
      <DateTimePicker {...pickerProps}>
        <FieldValue
          text={value && formatValue(value)}
          placeholder={placeholder ?? t(placeholderKey)}
          icon={icon}
          error={error}
        />
      </DateTimePicker>
    </FieldFrame>
  );
}
