import { useEvent } from '../queries/eventQueries.js';
import EventDetails from './components/EventDetails.js';
import QueryState from './components/QueryState.js';
import Screen from './components/Screen.js';

const Event = ({ route }) => {
  const query = useEvent(route.params.eventId);
  return (
    <Screen title="Event" subtitle={query.data?.lockName}>
      <QueryState queries={[query]}>
        <EventDetails event={query.data} />
      </QueryState>
    </Screen>
  );
};

export default Event;
