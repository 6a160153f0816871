import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

// Leaves room for the field's hint or error.
const INPUT_MARGIN = 36;

/** A ScrollView that scrolls its focused input into view when the keyboard opens. Use it inside a KeyboardAvoider. */
const FormScrollView = ({ ref, ...props }) => {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current);

  useEffect(() => {
    const scrollToInput = (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + INPUT_MARGIN - viewportRef.current.height);
      if (offset > viewportRef.current.offset) scrollRef.current.scrollTo({ y: offset });
    };
    // The measurement fails for an input outside this view, which then has nothing to scroll to.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        scrollToInput,
        () => {},
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
};

export default FormScrollView;
