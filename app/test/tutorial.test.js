import { screen } from "@testing-library/react-native";
import { TutorialScreen } from "../src/screens/TutorialScreen";
import { freshPhone } from "./support/phone";
import { renderScreen } from "./support/renderScreen";

// Android's play() hands back the result of its native call, which React must not take for a clean-up function.
const mockPlayer = { play: jest.fn(() => null), addListener: () => ({ remove() {} }) };
jest.mock("expo-video", () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));

test("a tutorial starts with its first caption, and can be left", async () => {
  const server = await freshPhone();
  server.interceptors.push(() => new Response("WEBVTT\n\n00:00.000 --> 00:02.000\nTake the photo.\n"));
  await renderScreen(TutorialScreen, { params: { tutorial: "measure" } });
  expect(await screen.findByTestId("caption")).toHaveTextContent("Take the photo.");
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(() => screen.unmount()).not.toThrow();
});
