import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { STATUSES } from "../../core/rights.js";
import { TEXTS } from "../../core/texts/index.js";
import { AccountScreen } from "../src/screens/AccountScreen";
import { DetailScreen } from "../src/screens/DetailScreen";
import { SignInScreen } from "../src/screens/SignInScreen";
import { TeamScreen } from "../src/screens/TeamScreen";
import { NO_HISTORY, startHistory } from "../src/editing/history";
import { keepHistory } from "../src/state/editsStore";
import { endSession, setServerAddress } from "../src/state/sessionStore";
import { freshPhone, measurementOf, MEASURER, signInAs, SUPERVISOR } from "./support/phone";
import { renderScreen } from "./support/renderScreen";
import { twelveBoards } from "./support/sheets";
import { refusal } from "./support/standInServer";

// The browser tests cover what these screens do. Here they are drawn with the phone's components and modules.

let server;
beforeEach(async () => {
  server = await freshPhone();
  await signInAs(SUPERVISOR);
});

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

async function openDetail(fields) {
  const bundle = server.store(measurementOf(fields));
  await renderScreen(DetailScreen, { params: { id: bundle.id } });
  await screen.findByTestId("status");
  return bundle;
}

test.each(STATUSES.filter((status) => status !== "queued"))(
  "Detail lets the supervisor delete in %s",
  async (status) => {
    const event = {
      id: "1",
      kind: "status",
      fromStatus: "submitted",
      toStatus: status,
      at: "2027-01-06T08:00:00.000Z",
    };
    await openDetail({ status, statusEvents: [event], warnings: ["no_reference"] });
    expect(screen.getByTestId("status")).toHaveTextContent(TEXTS.en.statuses[status]);
    await press("More actions");
    await press("Delete");
    expect(screen.getByText("Delete bundle 1?")).toBeOnTheScreen();
  },
);

describe("a question inside a sheet", () => {
  const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
  const pressAndroidBack = () => act(async () => openModals()[0].props.onRequestClose());

  beforeEach(async () => {
    await openDetail({ status: "submitted", createdBy: SUPERVISOR.id });
    await press("More actions");
  });

  test("opens no second Modal, which would freeze iOS when both close", async () => {
    await press("Delete");
    expect(openModals()).toHaveLength(1);
    expect(screen.queryByRole("button", { name: "Archive" })).toBeNull();
    server.interceptors.push(() => refusal(403, "forbidden"));
    await press("Delete");
    expect([server.interceptors, openModals()]).toEqual([[], []]);
  });

  test("is closed first by Android's Back", async () => {
    await press("Delete");
    await pressAndroidBack();
    expect(screen.queryByText("Delete bundle 1?")).toBeNull();
    expect(screen.getByRole("button", { name: "Archive" })).toBeOnTheScreen();
    await pressAndroidBack();
    expect(openModals()).toEqual([]);
  });

  test("keeps what was typed when the server refuses it", async () => {
    await press("Request redo");
    await act(async () => fireEvent.changeText(screen.getByLabelText("Comment"), "Too dark."));
    server.interceptors.push(() => refusal(409, "a_newer_servers_code"));
    await press("Send request");
    expect(await screen.findByText("a_newer_servers_code")).toBeOnTheScreen();
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Too dark.");
  });
});

test("files and tags wait until the phone's corrections are saved", async () => {
  const bundle = await openDetail({ ...twelveBoards(), status: "submitted" });
  const { id, boards } = bundle;
  const tools = () => ["Export", "Share", "Print tag"].map((name) => screen.getByRole("button", { name }));
  const done = [{ type: "delete", ids: [boards[0].id] }];
  await act(() => keepHistory(SUPERVISOR.id, id, startHistory(bundle, done)));
  for (const tool of tools()) expect(tool).toBeDisabled();
  await act(() => keepHistory(SUPERVISOR.id, id, NO_HISTORY));
  for (const tool of tools()) expect(tool).toBeEnabled();
});

test("Team shows the server's own message for a refusal that the app does not know", async () => {
  const users = [SUPERVISOR, MEASURER].map((user) => ({ ...user, active: true, email: `${user.id}@example.com` }));
  server.interceptors.push(() => new Response(JSON.stringify({ users, invites: [] })));
  await renderScreen(TeamScreen);
  expect(await screen.findAllByTestId("member")).toHaveLength(2);
  server.interceptors.push(() => refusal(409, "a_newer_servers_code"));
  await press("Invite a measurer");
  expect(await screen.findByText("a_newer_servers_code")).toBeOnTheScreen();
});

test("signing out offline asks first", async () => {
  await renderScreen(AccountScreen);
  await press("Sign out");
  expect(screen.getByText("Signing in again needs a connection.")).toBeOnTheScreen();
});

test("a build without a server's address asks for one", async () => {
  endSession();
  setServerAddress(null);
  await renderScreen(SignInScreen);
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue("");
});
