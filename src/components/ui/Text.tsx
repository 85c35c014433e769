import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';

const VARIANT_CLASSES = {
  display:
    'font-bold text-display tracking-[-0.5px] web:text-[length:min(1.75rem,42px)] web:leading-[1.215]',
  title: 'font-bold text-title tracking-[-0.2px]',
  headline: 'font-semibold text-headline',
  input: 'font-medium text-input',
  body: 'font-medium text-body',
  bodyStrong: 'font-semibold text-body',
  caption: 'font-medium text-caption',
  captionStrong: 'font-semibold text-caption',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'foreground-subtle': 'text-foreground-subtle',
  background: 'text-background',
  accent: 'text-accent',
  'accent-text': 'text-accent-text',
  'rule-text': 'text-rule-text',
  'caution-text': 'text-caution-text',
  'danger-text': 'text-danger-text',
  'on-accent': 'text-on-accent',
  'on-danger': 'text-on-danger',
  'on-hero': 'text-on-hero',
  'on-hero-subtle': 'text-on-hero-subtle',
};

/** Display text is large already, and a word of it must fit a 320-point screen. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

export type TextColor = keyof typeof COLOR_CLASSES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export default function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined
      }
      className={joinClasses(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...textProps}
    />
  );
}
