import type {ReactElement} from 'react';
import {View} from 'react-native';

export default function Divider(): ReactElement {
  return <View className="h-px bg-outline" />;
}
