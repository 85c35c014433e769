import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';
import Text from '../ui/Text';
import FieldError from './FieldError';

export interface FieldProps {
  label: string;
  /** An element opposite the label, such as a tag. */
  labelAccessory?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  className?: string;
}

export function getFieldBoxClass(
  error: string | undefined,
  isFocused = false,
): string {
  const validBorderClass = isFocused
    ? 'border-foreground'
    : 'border-outline-strong/50';
  return joinClasses(
    'min-h-[52px] flex-row items-center gap-2 rounded-field border bg-surface px-4',
    error ? 'border-danger-text' : validBorderClass,
  );
}

/** The label above a control and the hint or error below it. */
export default function FieldFrame({
  label,
  labelAccessory,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className={joinClasses('gap-1.5', className)}>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="bodyStrong" className="max-w-full">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="foreground-subtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
