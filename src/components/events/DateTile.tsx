import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatDate} from '../../utils/dateFormat';
import Text from '../ui/Text';

export default function DateTile({date}: {date: string}): ReactElement {
  return (
    <View
      aria-hidden
      className="min-w-14 items-center rounded-field bg-background px-2 py-2.5">
      <Text variant="caption" color="foreground-subtle" className="uppercase">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="title">{formatDate(date, 'dayOfMonth')}</Text>
    </View>
  );
}
