import { act, fireEvent, screen } from "@testing-library/react-native";
import { startHistory } from "../src/editing/history";
import { LoadScreen } from "../src/screens/LoadScreen";
import { StockScreen } from "../src/screens/StockScreen";
import { setOnline } from "../src/state/connectionStore";
import { keepHistory } from "../src/state/editsStore";
import { fillDetails } from "../src/sync/fillDetails";
import { syncNow } from "../src/sync/sync";
import { freshPhone, measurementOf, MEASURER, signInAs, SUPERVISOR } from "./support/phone";
import { renderScreen } from "./support/renderScreen";
import { twelveBoards } from "./support/sheets";

async function phoneWith(user, bundles) {
  const server = await freshPhone();
  server.user = user;
  await signInAs(user);
  const stored = bundles.map((fields) => server.store(measurementOf({ status: "submitted", ...fields })));
  await syncNow();
  await fillDetails();
  return stored;
}

test("a measurer reads today's stock without a connection, and cannot select from it", async () => {
  const shipped = { bundleCode: "gone", status: "locked", shippedAt: "2027-01-06T08:00:00.000Z" };
  await phoneWith(MEASURER, [{ bundleCode: "here" }, { bundleCode: "draft", status: "draft" }, shipped]);
  setOnline(false);
  await renderScreen(StockScreen);
  expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
  await act(async () => fireEvent.press(screen.getByTestId("product")));
  expect(screen.getByTestId("bundle")).toHaveTextContent(/here/);
  expect(screen.queryByRole("checkbox")).toBeNull();
});

test("a scanned bundle can be shipped, unless this phone still holds corrections to it", async () => {
  const [bundle] = await phoneWith(SUPERVISOR, [{ ...twelveBoards(), status: "submitted", bundleCode: "A-1" }]);
  await renderScreen(LoadScreen);
  const scanner = screen.getByLabelText("Type or scan a bundle code");
  await act(async () => fireEvent(scanner, "submitEditing", { nativeEvent: { text: "a-1" } }));
  expect(screen.getByRole("button", { name: "Ship" })).toBeEnabled();

  const done = [{ type: "delete", ids: [bundle.boards[0].id] }];
  await act(async () => keepHistory(SUPERVISOR.id, bundle.id, startHistory(bundle, done)));
  expect(screen.getByText("Save or discard your corrections before you ship: A-1")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Ship" })).toBeDisabled();
});
