import type {ReactElement} from 'react';
import {joinClasses} from '../../../utils/joinClasses';

const VARIANT_CLASSES = {
  primary: 'bg-accent text-on-accent',
  secondary: 'border border-foreground text-foreground',
  tonal: 'bg-surface-variant text-foreground',
};

type Variant = keyof typeof VARIANT_CLASSES;

interface Props {
  label: string;
  variant?: Variant;
  onClick: () => void;
}

export function getButtonClass(variant: Variant): string {
  return joinClasses(
    'flex min-h-14 w-full touch-manipulation items-center justify-center rounded-[28px] px-4 py-2 text-center font-semibold text-headline active:opacity-60',
    VARIANT_CLASSES[variant],
  );
}

export default function SlipButton({
  label,
  variant = 'primary',
  onClick,
}: Props): ReactElement {
  return (
    <button
      type="button"
      onClick={() => onClick()}
      className={getButtonClass(variant)}>
      {label}
    </button>
  );
}
