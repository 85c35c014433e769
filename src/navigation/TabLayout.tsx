import {useNavigationState, useRoute} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../utils/joinClasses';

export default function TabLayout({children}: PropsWithChildren): ReactElement {
  const {key} = useRoute();
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  // The web navigator stacks its scenes, and they are transparent to show the header's gradient.
  return (
    <View className={joinClasses('flex-1', !isSelected && 'web:invisible')}>
      {children}
    </View>
  );
}
