import Button from './Button.js';
import CardStack from './CardStack.js';
import ErrorNotice from './ErrorNotice.js';
import QueryState from './QueryState.js';
import RowList from './RowList.js';

/** A RowList over a paged `query`. Scrolling loads the next page; the button retries a failed one. */
const PagedList = ({ query, empty, ...listProps }) => {
  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  };

  const footer = query.hasNextPage ? (
    <CardStack>
      <ErrorNotice error={query.isFetchNextPageError ? query.error : null} />
      <Button
        label="Show earlier"
        variant="neutral"
        isBusy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </CardStack>
  ) : null;

  return (
    <RowList
      empty={<QueryState queries={[query]}>{empty}</QueryState>}
      footer={footer}
      onEndReached={handleEndReached}
      onRefresh={query.refetch}
      {...listProps}
    />
  );
};

export default PagedList;
