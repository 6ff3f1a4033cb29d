import { getErrorMessage } from '../text/errorMessages.js';
import EmptyState from './EmptyState.js';
import LoadingState from './LoadingState.js';

/** Shows `children` once every one of `queries` has data, and their progress or failure until then. */
const QueryState = ({ queries, children }) => {
  const emptyQueries = queries.filter(query => query.data === undefined);
  if (emptyQueries.length === 0) {
    return children;
  }
  const error = emptyQueries.find(query => query.error && !query.isFetching)?.error;
  if (!error) {
    return <LoadingState />;
  }
  const isOffline = error.reason === 'serverUnreachable';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      tone={isOffline ? 'unlocked' : 'error'}
      title={isOffline ? 'No signal' : "Couldn't load this"}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: () => emptyQueries.forEach(query => query.refetch()) }}
    />
  );
};

export default QueryState;
