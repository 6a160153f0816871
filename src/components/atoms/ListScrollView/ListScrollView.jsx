import { ScrollView } from "react-native";

/**
 * The scroll view of a virtualized list on a screen. Browsers report the end of a scroll 100 ms late, and a screen
 * that was hidden by then reads offset 0. The list would return to its old position with its first rows rendered.
 */
const ListScrollView = ({ onScroll, ...props }) => (
  <ScrollView
    scrollEventThrottle={1}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)}
    {...props}
  />
);

/** The `renderScrollComponent` of a FlashList or FlatList. */
export const renderListScrollView = (props) => <ListScrollView {...props} />;
