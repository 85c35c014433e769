import {useState, type CSSProperties, type JSX} from 'react';
import {View} from 'react-native';

import type {DateTimePickerProps} from '../PlatformServices';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** Lays the browser's own date or time input, transparent, over the visible field. */
export default function WebDateTimePicker({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  children,
}: DateTimePickerProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={
        isFocused ? 'rounded-field outline outline-2 outline-rule-text' : ''
      }>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
