import { useWindowDimensions } from "react-native";
import Column from "#atoms/Column";
import Row from "#atoms/Row";

const MIN_TEXT_WIDTH = 120;

/** `children` beside `control`. On a narrow screen, or with large text, the control moves below them. */
const ControlRow = ({ control, children, ...rowProps }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap justify="flex-end" {...rowProps}>
      <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        {children}
      </Column>
      {control}
    </Row>
  );
};

export default ControlRow;
