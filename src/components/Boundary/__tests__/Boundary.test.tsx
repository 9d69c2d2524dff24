import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import "@/i18n";
import { ChartBoundary, RowBoundary, screenBoundary } from "..";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.useFakeTimers();
// React logs each error that a boundary catches.
jest.spyOn(console, "error").mockImplementation(() => {});

const Stack = createNativeStackNavigator();
const tap = (words) => fireEvent.press(screen.getByText(words), { nativeEvent: {} });

function Drawn({ words }) {
  if (words.includes("bad")) throw new Error("It cannot be drawn.");
  return <Text>Drawn {words}</Text>;
}

test("a screen that cannot be drawn has a way back", () => {
  render(
    <NavigationContainer initialState={{ routes: [{ name: "good" }, { name: "bad" }] }}>
      <Stack.Navigator screenLayout={screenBoundary}>
        <Stack.Screen name="good">{() => <Drawn words="good" />}</Stack.Screen>
        <Stack.Screen name="bad">{() => <Drawn words="bad" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(screen.getByText("This could not be shown")).toBeVisible();
  tap("Back");
  expect(screen.getByText("Drawn good")).toBeVisible();
});

test("a chart that cannot be drawn shows its text, until that is mended", () => {
  const chart = (body) => (
    <ChartBoundary body={body}>
      <Drawn words={body} />
    </ChartBoundary>
  );
  render(chart("[G]bad"));
  expect(screen.getByText("[G]bad")).toBeVisible();
  screen.rerender(chart("[G]good"));
  expect(screen.getByText("Drawn [G]good")).toBeVisible();
});

test("a row that cannot be drawn costs only itself, and can still be pressed", () => {
  const onPress = jest.fn();
  const row = (title) => (
    <RowBoundary key={title} record={title} title={title} onPress={onPress}>
      <Drawn words={title} />
    </RowBoundary>
  );
  render(<>{["bad", "good"].map(row)}</>);
  tap("bad");
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Drawn good")).toBeVisible();
});
