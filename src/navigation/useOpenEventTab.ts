import {useNavigation} from '@react-navigation/native';
import type {EventTabParamList} from './types';

/** Returns a function that shows a tab of the event, and reuses an Event Home that is in the stack. */
export function useOpenEventTab(
  code: string,
): (screen: keyof EventTabParamList) => void {
  const navigation = useNavigation();
  return screen =>
    navigation.navigate('EventHome', {code, screen}, {pop: true});
}
