import { useEffect, useRef } from "react";
import RecordList from "#molecules/RecordList";

/**
 * The virtualized `lines` of a form's field array. A refused submit scrolls to the first invalid line.
 * `renderLine(line, index)` must key its result by line, because a recycled field would keep its focus.
 */
const FormLineList = ({ form, lines, renderLine, ...listProps }) => {
  const listRef = useRef(null);
  const { problem, getFieldState } = form;
  useEffect(() => {
    const lineErrors = problem && getFieldState("lines").error;
    const index = Array.isArray(lineErrors) ? lineErrors.findIndex(Boolean) : -1;
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }, [problem, getFieldState]);

  return (
    <RecordList
      ref={listRef}
      query={{ data: lines }}
      renderCard={renderLine}
      ListEmptyComponent={null}
      {...listProps}
    />
  );
};

export default FormLineList;
