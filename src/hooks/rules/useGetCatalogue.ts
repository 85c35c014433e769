import type {Catalogue} from '../../services/generated/api';
import {fetchCatalogue} from '../../services/rulesService';
import {useCachedQuery} from '../queries/useCachedQuery';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetCatalogue(): QueryResult<Catalogue> {
  return useCachedQuery({queryKey: ['catalogue'], queryFn: fetchCatalogue});
}
