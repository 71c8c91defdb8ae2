import { act, fireEvent, screen } from "@testing-library/react-native";
import { STATUSES } from "../../core/rights.js";
import { TEXTS } from "../../core/texts/index.js";
import { AccountScreen } from "../src/screens/AccountScreen";
import { DetailScreen } from "../src/screens/DetailScreen";
import { SignInScreen } from "../src/screens/SignInScreen";
import { TeamScreen } from "../src/screens/TeamScreen";
import { endSession, setServerAddress } from "../src/state/sessionStore";
import { freshPhone, measurementOf, MEASURER, signInAs, SUPERVISOR } from "./support/phone";
import { renderScreen } from "./support/renderScreen";
import { refusal } from "./support/standInServer";

// The browser tests cover what these screens do. Here they are drawn with the phone's components and modules.

let server;
beforeEach(async () => {
  server = await freshPhone();
  await signInAs(SUPERVISOR);
});

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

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
    const bundle = server.store(measurementOf({ status, statusEvents: [event], warnings: ["no_reference"] }));
    await renderScreen(DetailScreen, { params: { id: bundle.id } });
    expect(await screen.findByTestId("status")).toHaveTextContent(TEXTS.en.statuses[status]);
    await press("More actions");
    await press("Delete");
    expect(screen.getByText("Delete bundle 1?")).toBeOnTheScreen();
  },
);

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
