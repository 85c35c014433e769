import type {ReactElement} from 'react';
import {View} from 'react-native';
import Icon, {type IconComponent} from '../ui/Icon';
import Text from '../ui/Text';
import {getFieldBoxClass} from './FieldFrame';

interface Props {
  text: string | undefined;
  placeholder: string;
  icon: IconComponent;
  error?: string;
}

/** The closed state of a field that opens a picker. */
export default function FieldValue({
  text,
  placeholder,
  icon,
  error,
}: Props): ReactElement {
  return (
    <View className={getFieldBoxClass(error)}>
      <Text
        variant="input"
        color={text ? 'foreground' : 'foreground-subtle'}
        className="min-w-0 flex-1 py-3">
        {text || placeholder}
      </Text>
      <Icon icon={icon} size={18} color="foreground-subtle" />
    </View>
  );
}
