import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from '../../navigation/types';
import type {EventView} from '../../services/generated/api';
import {useFilterStore} from '../../store/filterStore';

/** Returns a function that shows a division on an Event Home tab. */
export function useOpenDivisionTab({
  id,
  code,
}: EventView): (screen: 'Brackets' | 'Standings', divisionId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  const updateFilters = useFilterStore(state => state.updateFilters);
  return (screen, divisionId) => {
    updateFilters(id, {divisionId});
    navigation.navigate('EventHome', {code, screen}, {pop: true});
  };
}
