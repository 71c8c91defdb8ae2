import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { PdfViewer } from "../src/device/PdfViewer";
import { shareFile } from "../src/device/shareFile";
import "../src/i18n";
import { parseCaptions } from "../src/utils/captions";

// The libraries' own code runs, above stand-ins for their native modules.
jest.mock("../../node_modules/expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));
jest.mock("../../node_modules/expo-print/build/ExponentPrint", () => ({ print: jest.fn() }));
const NativeSharing = jest.requireMock("../../node_modules/expo-sharing/build/SharingNativeModule");
const NativePrint = jest.requireMock("../../node_modules/expo-print/build/ExponentPrint");

const PDF = { name: "bundle-7.pdf", contentType: "application/pdf", content: new TextEncoder().encode("%PDF-1.3") };

async function showPdf() {
  render(<PdfViewer file={PDF} />);
  await act(async () => {});
}

beforeEach(() => jest.clearAllMocks());

test("a file goes to the share sheet under its name and type, with its latest content", async () => {
  const csv = { name: "bundle-7.csv", contentType: "text/csv" };
  await shareFile({ ...csv, content: "before the edit" });
  await shareFile({ ...csv, content: "after the edit" });

  const [uri, options] = NativeSharing.shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/bundle-7\.csv$/);
  expect(options.mimeType).toBe("text/csv");
  expect(new File(uri).textSync()).toBe("after the edit");
});

test("a PDF opens in the system's preview at once, and again on request", async () => {
  await showPdf();
  expect(new File(NativePrint.print.mock.lastCall[0].uri).textSync()).toBe("%PDF-1.3");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "View and print" })));
  expect(NativePrint.print).toHaveBeenCalledTimes(2);
});

test.each([
  ["closed without printing is no error", "ERR_PRINT_INCOMPLETE", 0],
  ["that fails says so", "ERR_NO_PRINT_DATA", 1],
])("a preview %s", async (_, code, messages) => {
  NativePrint.print.mockRejectedValueOnce(Object.assign(new Error("From the system"), { code }));
  await showPdf();
  expect(screen.queryAllByText(/From the system/)).toHaveLength(messages);
});

test("captions are read with their times, whatever the line endings", () => {
  const vtt = "WEBVTT\r\n\r\n00:00.000 --> 00:04.500\r\nOne\r\nand two\r\n\r\n01:04.500 --> 01:09.000\r\n三\r\n";
  expect(parseCaptions(vtt)).toEqual([
    { start: 0, end: 4.5, text: "One\nand two" },
    { start: 64.5, end: 69, text: "三" },
  ]);
});
