import QueryState from "#molecules/QueryState";
import Screen from "#shell/Screen";

/** Renders the screen `children(query.data)`, or a screen with the query's loading or error state until then. */
const QueryScreen = ({ title, query, children }) => {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
};

export default QueryScreen;
