import { fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import NativeShare from "react-native/Libraries/ActionSheetIOS/NativeActionSheetManager";
import { DateInput } from "../src/device/DateInput";
import { documents } from "../src/device/files";
import { shareText } from "../src/device/shareText";
import "../src/i18n";

jest.mock("react-native/Libraries/ActionSheetIOS/NativeActionSheetManager", () => ({
  __esModule: true,
  default: { showShareActionSheetWithOptions: jest.fn((_options, _onError, onDone) => onDone(true, "mail")) },
}));

afterEach(() => jest.restoreAllMocks());

test("a file is written into new folders, replaced, listed and removed", async () => {
  await documents.write("a/b/note", "first");
  await documents.write("a/b/note", "Дуб");
  expect([await documents.readText("a/b/note"), await documents.list("a/b")]).toEqual(["Дуб", ["note"]]);
  await documents.remove("a/b/note");
  await documents.remove("a/b/note");
  expect([await documents.readText("a/b/note"), await documents.uri("a/b/note")]).toEqual([null, null]);
  expect(await documents.list("no/such/folder")).toEqual([]);
});

test("a write that breaks off leaves the old content", async () => {
  await documents.write("edits/one", "old");
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await expect(documents.write("edits/one", "new")).rejects.toThrow("No space");
  expect([new File(Paths.document, "edits/one").textSync(), await documents.list("edits")]).toEqual(["old", ["one"]]);
});

test("an invite goes to the system's share sheet", async () => {
  expect(await shareText("Invite code: ABCD EFGH")).toBe(false);
  expect(NativeShare.showShareActionSheetWithOptions.mock.lastCall[0].message).toBe("Invite code: ABCD EFGH");
});

test("a date is chosen with the system's calendar", () => {
  const onChange = jest.fn();
  const day = new Date(2027, 0, 6, 12);
  render(<DateInput label="From" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "From: Any date" }));
  const calendar = screen.UNSAFE_root.findByType("RNDateTimePicker");
  fireEvent(calendar, "change", { nativeEvent: { timestamp: day.getTime() } });
  expect(onChange).toHaveBeenCalledWith(day);
});
