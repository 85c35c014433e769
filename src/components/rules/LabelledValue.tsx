import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import type {ValueSource} from '../../services/generated/api';
import Text from '../ui/Text';
import SourceLabel from './SourceLabel';

interface Props extends PropsWithChildren {
  label: string;
  value: string;
  source?: ValueSource;
  isPublic: boolean;
}

export default function LabelledValue({
  label,
  value,
  source,
  isPublic,
  children,
}: Props): ReactElement {
  return (
    <View className="py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="caption"
          color="foreground-subtle"
          className="max-w-full">
          {label}
        </Text>
        {source && <SourceLabel source={source} isPublic={isPublic} />}
      </View>
      <Text
        variant="headline"
        color={source ? 'foreground' : 'foreground-subtle'}>
        {value}
      </Text>
      {children}
    </View>
  );
}
