// The Results screen as a phone builds it. Its gestures are tested with real touches in e2e/.
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Modal } from "react-native";
import { ResultsScreen } from "../src/screens/ResultsScreen";
import { userFiles } from "../src/state/userFiles";
import { newId } from "../src/utils/newId";
import { freshPhone, MEASURER, measurementOf } from "./support/phone";
import { renderScreen } from "./support/renderScreen";
import { twelveBoards } from "./support/sheets";
import { refusal } from "./support/standInServer";

const edits = userFiles(MEASURER.id, "edits");
const button = (name) => screen.getByRole("button", { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const expectCount = (text) => waitFor(() => expect(screen.getByTestId("board-count")).toHaveTextContent(text));

// The list fills itself in on a timer, which must not fire outside a test's steps.
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

let server;
let draft;

beforeEach(async () => {
  server = await freshPhone();
  draft = server.store(measurementOf({ ...twelveBoards(), id: newId(), createdBy: MEASURER.id }));
});

afterEach(() => jest.restoreAllMocks());

async function openResults() {
  await renderScreen(ResultsScreen, { params: { id: draft.id }, otherRoutes: ["Detail"] });
  const layout = { x: 0, y: 60, width: 390, height: 400 };
  const gap = await screen.findByTestId("photo-gap");
  await act(async () => fireEvent(gap, "layout", { nativeEvent: { layout } }));
}

async function deleteFirstBoard() {
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: /Board widths/ })));
  await press(/^Board 1,/);
  await press("Delete");
  await expectCount("11 pieces");
}

const storedEdits = (photoId) => ({
  format: 1,
  history: { photoId, baseVersion: 2, done: [{ type: "delete", ids: ["b1", "b2"] }], undone: [] },
});

test("an edit is on the phone's disk as soon as it is made, and gone from it once undone", async () => {
  await openResults();
  await deleteFirstBoard();
  expect((await edits.read(draft.id)).history.done).toEqual([{ type: "delete", ids: ["b1"] }]);
  await press("Undo");
  expect(await edits.keys()).toEqual([]);
});

test("edits stored in format 1 are shown again", async () => {
  await edits.write(draft.id, storedEdits(draft.photoId));
  await openResults();
  await expectCount("10 pieces");
});

test("edits of a photo that has been retaken are shown apart, until their author discards them", async () => {
  await edits.write(draft.id, storedEdits("the old photo"));
  await openResults();
  expect(screen.getByText("The photo has been retaken.")).toBeTruthy();
  expect(await edits.keys()).toEqual([draft.id]);
  await press("Discard my edits");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Discard my edits" }).at(-1)));
  await expectCount("12 pieces");
  expect(await edits.keys()).toEqual([]);
});

test("a full phone says that it could not store an edit, and still shows it", async () => {
  await openResults();
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await deleteFirstBoard();
  expect(screen.getByText(/could not store your edits/)).toBeTruthy();
});

test("a refused save says why, and keeps the edits", async () => {
  await openResults();
  await deleteFirstBoard();
  server.interceptors.push(() => refusal(409, "bundle_code_taken"));
  await press("Submit");
  expect(screen.getByText("Another bundle already has this code.")).toBeTruthy();
  await expectCount("11 pieces");
  expect(await edits.keys()).toEqual([draft.id]);
});

test("a save that arrived but whose reply was lost is not offered for applying again", async () => {
  await openResults();
  await deleteFirstBoard();
  server.interceptors.push(({ body }) => {
    server.store({ ...draft, ...JSON.parse(body), version: draft.version + 1 });
    return refusal(503, "unavailable");
  });
  await press("Submit");
  server.interceptors.push(() => refusal(409, "version_conflict"));
  await press("Submit");

  expect(await edits.keys()).toEqual([]);
  expect(screen.queryByText(/Changed by someone else/)).toBeNull();
});

test("the scale sheet, the form and its question share one Modal, since iOS cannot change two at once", async () => {
  const modals = () => screen.UNSAFE_queryAllByType(Modal);
  await openResults();
  await act(async () => fireEvent.press(screen.getByTestId("scale")));
  const [first] = modals();
  await act(async () => fireEvent.press(within(first).getByRole("button", { name: "Edit bundle data" })));
  await act(async () => fireEvent.changeText(screen.getByLabelText("Grade"), "B"));

  await act(async () => first.props.onRequestClose());
  expect(modals().map((modal) => modal.instance === first.instance)).toEqual([true]);
  await press("Keep editing");
  expect(screen.getByLabelText("Grade")).toHaveDisplayValue("B");

  await act(async () => first.props.onRequestClose());
  await press("Discard");
  expect(modals()).toHaveLength(0);
});
