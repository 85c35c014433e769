import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Text from './Text';

interface Props {
  title: string;
  variant?: 'headline' | 'title';
  trailing?: ReactNode;
}

export default function SectionHeader({
  title,
  variant = 'headline',
  trailing,
}: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1.5">
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        className="max-w-full">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
