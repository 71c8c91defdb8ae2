import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";

// Screens under the top one stay in the page, hidden, so each of these looks only at what shows.
export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const bundleRows = (page) => page.getByTestId("bundle").filter({ visible: true });
export const dialog = (page, name) => page.getByRole("dialog", { name });

export const tap = (page, name) => button(page, name).last().tap();
export const choose = (page, name) => page.getByRole("radio", { name, exact: true }).tap();

/** Types into the fields with these labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signIn(page, { email, password }) {
  await fill(page, { "E-mail address": email, Password: password });
  await tap(page, "Sign in");
}

export async function openFromMenu(page, entry) {
  await tap(page, "Menu");
  await tap(page, entry);
}

/** Taps a button that opens the file picker, and answers it with `photo`, a path or a Buffer. */
export async function givePhoto(page, photo, buttonName = "Choose a photo") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, buttonName)]);
  await chooser.setFiles(Buffer.isBuffer(photo) ? { name: "photo.jpg", mimeType: "image/jpeg", buffer: photo } : photo);
}

/** Taps a button that hands out a file, and resolves to its {name, bytes}. */
export async function download(page, buttonName) {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, buttonName)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

export const FIRST_BUNDLE = { Species: "Spruce", Thickness: "38", "Default length": "4000" };

/** From the camera to the tap on Analyse. */
export async function describePhoto(page, photo, values = FIRST_BUNDLE) {
  await givePhoto(page, photo);
  await tap(page, "Use photo");
  await fill(page, values);
  await tap(page, "Analyse");
}

/** Waits until the phone has synced once, and so holds its reserve of bundle numbers. */
export const emptyHome = (page) => expect(text(page, "No bundles yet. Tap New measurement.")).toBeVisible();

export const expectStatus = (page, status) =>
  expect(page.getByTestId("status").filter({ visible: true })).toContainText(status);

/** Taps an action in Detail's sheet of further actions. */
export async function tapMore(page, action) {
  await tap(page, "More actions");
  await button(dialog(page, "More actions"), action).tap();
}
