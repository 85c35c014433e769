import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {createWebScaleLimit} from '../../theme/createWebScaleLimit';
import {joinClasses} from '../../utils/joinClasses';

const VARIANTS = {
  display: {
    size: 'display',
    textClass: 'font-bold text-display tracking-[-0.5px]',
  },
  title: {size: 'title', textClass: 'font-bold text-title tracking-[-0.2px]'},
  headline: {size: 'headline', textClass: 'font-semibold text-headline'},
  headlineStrong: {
    size: 'headline',
    textClass: 'font-bold text-headline tracking-[-0.2px]',
  },
  input: {size: 'input', textClass: 'font-medium text-input'},
  body: {size: 'body', textClass: 'font-medium text-body'},
  bodyStrong: {size: 'body', textClass: 'font-semibold text-body'},
  caption: {size: 'caption', textClass: 'font-medium text-caption'},
  captionStrong: {size: 'caption', textClass: 'font-semibold text-caption'},
} as const;

type TextVariant = keyof typeof VARIANTS;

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

/** Headings are large already, and a word of one must fit a 320-point screen. */
const DEFAULT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.75,
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export default function Text({
  variant = 'body',
  color = 'foreground',
  maxFontSizeMultiplier,
  className,
  style,
  ...textProps
}: Props): ReactElement {
  const {size, textClass} = VARIANTS[variant];
  const maxScale = maxFontSizeMultiplier ?? DEFAULT_MAX_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={joinClasses(textClass, COLOR_CLASSES[color], className)}
      style={[createWebScaleLimit(size, maxScale), style]}
      {...textProps}
    />
  );
}
