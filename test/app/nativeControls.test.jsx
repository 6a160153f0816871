import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { configureStore } from "@reduxjs/toolkit";
import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, Modal, Platform, TextInput, View } from "react-native";
import { Provider } from "react-redux";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import FormScrollView from "#atoms/FormScrollView";
import KeyboardAvoider from "#atoms/KeyboardAvoider";
import ConfirmDialog from "#molecules/ConfirmDialog";
import Dialog from "#molecules/Dialog";
import ToastHost from "#shell/ToastHost";
import "#src/locales/i18n.js";

jest.mock("expo-router", () => ({ router: {} }));

/** Declares a test that exists under one preset only. */
const testOnPlatform = (platform, name, runTest) => Platform.OS === platform && test(name, runTest);

const emitKeyboardEvent = (name, screenY) =>
  act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));

const emitLayout = (view, height) =>
  act(async () => view.props.onLayout({ persist: () => {}, nativeEvent: { layout: { y: 0, height } } }));

testOnPlatform("ios", "a confirmation inside a dialog presents no second Modal", async () => {
  render(
    <Dialog title="Shift">
      <ConfirmDialog title="Delete shift" confirmLabel="Delete" />
    </Dialog>,
  );

  await screen.findByText("Delete shift");

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("a dialog that replaces another is presented in a later render", async () => {
  render(<Dialog key="first" title="First" />, { wrapper: View });
  await screen.findByText("First");

  screen.rerender(<Dialog key="second" title="Second" />);

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(await screen.findByText("Second")).toBeOnTheScreen();
});

test("a toast is shown above an open dialog", async () => {
  const store = configureStore({ reducer: () => ({ device: { toast: { text: "Saved" } } }) });
  render(
    <Provider store={store}>
      <ToastHost>
        <Dialog title="Shift" />
      </ToastHost>
    </Provider>,
  );

  await screen.findByText("Shift");

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Saved")).toBeOnTheScreen();
});

testOnPlatform("android", "no padding remains after the keyboard closes", async () => {
  render(<KeyboardAvoider testID="avoider" />);
  await emitLayout(screen.getByTestId("avoider"), 800);
  await emitKeyboardEvent("keyboardDidShow", 500);
  expect(screen.getByTestId("avoider")).toHaveStyle({ paddingBottom: 300 });

  await emitKeyboardEvent("keyboardDidHide", 728);

  expect(screen.getByTestId("avoider")).toHaveStyle({ paddingBottom: 0 });
});

test("an input that the keyboard covers is scrolled into view", async () => {
  const scrollRef = createRef();
  const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 600, 300, 88) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(input);
  render(<FormScrollView ref={scrollRef} testID="form" />);
  await emitLayout(screen.getByTestId("form"), 400);

  await emitKeyboardEvent("keyboardDidShow", 500);

  expect(scrollRef.current.scrollTo).toHaveBeenLastCalledWith({ y: 324 });
});

testOnPlatform("ios", "a number pad has a Done button", () => {
  render(<DecimalField label="Sales" />);

  expect(screen.getByLabelText("Sales")).toHaveProp("inputAccessoryViewButtonLabel", "Done");
});

testOnPlatform("android", "an autoFocus input takes the focus after it has mounted", async () => {
  const inputRef = createRef();
  render(<DecimalField ref={inputRef} label="Sales" autoFocus />);
  expect(inputRef.current.focus).not.toHaveBeenCalled();

  await waitFor(() => expect(inputRef.current.focus).toHaveBeenCalledTimes(1));
});

testOnPlatform("ios", "the date on the wheel is applied by Done", async () => {
  const onChange = jest.fn();
  render(<DateField label="From" value="2026-01-05" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button"));
  const doneButton = await screen.findByLabelText("Done");
  const wheel = screen.UNSAFE_getByProps({ display: "spinner" });
  act(() => wheel.props.onChange({ type: "set" }, new Date(2026, 2, 8)));
  expect(onChange).not.toHaveBeenCalled();

  fireEvent.press(doneButton);

  expect(onChange).toHaveBeenCalledWith("2026-03-08");
});

testOnPlatform("android", "the date from the system dialog is applied", () => {
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockImplementationOnce((options) =>
    options.onChange({ type: "set" }, new Date(2026, 2, 8)),
  );
  render(<DateField label="From" value="2026-01-05" onChange={onChange} />);

  fireEvent.press(screen.getByRole("button"));

  expect(onChange).toHaveBeenCalledWith("2026-03-08");
});
