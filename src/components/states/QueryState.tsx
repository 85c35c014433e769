import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {QueryResult} from '../../hooks/queries/useQueryResult';
import ScreenScrollView from '../layout/ScreenScrollView';
import ErrorState from './ErrorState';
import LastUpdatedLine from './LastUpdatedLine';
import LoadingState from './LoadingState';
import NotFoundState from './NotFoundState';

/** True below a QueryState that already shows the last updated line. */
const IsOutdatedContext = createContext(false);

/** The element that a QueryState renders for a 404 response. */
export const NotFoundStateContext = createContext(<NotFoundState />);

interface Props<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the body of a screen in the loading, not found, error, outdated or loaded state. */
export default function QueryState<Data>({
  query,
  skeleton,
  children,
}: Props<Data>): ReactElement {
  const isParentOutdated = useContext(IsOutdatedContext);
  const notFoundState = useContext(NotFoundStateContext);

  if (query.isNotFound) {
    return <ScreenScrollView>{notFoundState}</ScreenScrollView>;
  }
  if (query.data === undefined) {
    return (
      <ScreenScrollView>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState>{skeleton}</LoadingState>
        )}
      </ScreenScrollView>
    );
  }
  return (
    <IsOutdatedContext value={isParentOutdated || query.isOutdated}>
      {query.isOutdated && !isParentOutdated && (
        <LastUpdatedLine updatedAt={query.updatedAt} />
      )}
      {children(query.data)}
    </IsOutdatedContext>
  );
}
