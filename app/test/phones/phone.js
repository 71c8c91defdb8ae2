// A user with a phone. Each method does what a screen offers, if it does, and tells the ledger what the user meant.
import { randomUUID } from "node:crypto";
import { bounds } from "../../../core/geometry.js";
import { bundleSchema } from "../../../core/validation.js";
import { can } from "../../../core/rights.js";
import { asUploaded } from "../../src/utils/queuedBundle";
import { startApp } from "./app";
import { factsOf, FORM_FIELDS, isAnyones, without } from "./ledger";

const isSame = (edit, other) => JSON.stringify(edit) === JSON.stringify(other);
const ignoreFailure = (request) => request.catch((error) => (error.code ? null : Promise.reject(error)));

function halvesOf(polygon) {
  const { left, right, top, bottom } = bounds(polygon);
  const middle = Math.round((left + right) / 2);
  const part = (from, to) => [from, to, to, from].map((x, corner) => [x, corner < 2 ? top : bottom]);
  return [part(left, middle), part(middle, right)].map((half) => ({ id: randomUUID(), polygon: half }));
}

export class Phone {
  disk = { values: new Map(), files: new Map([["analyser/manifest.json", "{}"]]) };
  isOffline = false;
  mishaps = [];
  delayed = [];
  life = {};
  isAlone = false;
  // [{id, volumeM3}]: each total that the user has asked to submit. One that `waits` is the sync's to send.
  asked = [];

  /** `world` is {network, ledger, photo, analysis, bundles, pick(list), nextValue()}. */
  constructor(session, world) {
    Object.assign(this, world, { session, user: session.user, name: session.user.role });
  }

  get screen() {
    return this.app.screen;
  }

  stop() {
    this.life.hasEnded = true;
    this.app?.stop();
  }

  async restart() {
    this.stop();
    this.life = {};
    this.app = await startApp(this.disk, this.life, this.session, this.network.addressFor(this, this.life));
    this.app.show(null);
  }

  // Requests are not waited for, since the network may hold their replies while the user goes on.
  sync = () => void this.app.syncNow();

  open = (id) => this.app.show(id);

  deliverDelayed = () => Promise.all(this.delayed.splice(0).map((deliver) => deliver()));

  /** Photographs a new bundle, and opens it. Resolves to its id. */
  async measure(fields) {
    const capture = await this.app.keepCapture(this.photo);
    const form = { bundleCode: capture.id.slice(0, 8), species: "Spruce", thicknessMm: 38, defaultLengthMm: 4000 };
    await this.app.queueBundle(capture, bundleSchema.parse({ ...form, ...fields }));
    this.bundles.push(capture);
    this.open(capture.id);
    await this.network.untilQuiet();
    return capture.id;
  }

  /** Has the phone analyse the open bundle's waiting photo, with any `changes` to the survey. */
  async analyse({ isUsable = true, ...changes } = {}) {
    const { upload } = this.screen.measurement ?? {};
    const survey = { ...this.analysis.survey, ...changes, ...(!isUsable && { photoWidth: 999 }) };
    this.life.analysis = { ...this.analysis, survey };
    if (upload) await this.app.analyseHere(upload);
    await this.network.untilQuiet();
  }

  takeBackSubmission(id) {
    for (const wish of this.asked) wish.waits &&= wish.id !== id;
  }

  /** Does something in the editor. Resolves to the facts that it `added` to the screen and `removed` from it. */
  async change(act) {
    const { id, editor } = this.screen;
    const before = factsOf(editor.tally);
    this.takeBackSubmission(id);
    await act(editor);
    await this.network.untilQuiet();
    const after = factsOf(this.screen.editor.tally);
    const removed = without(before, after);
    this.ledger.release(this, removed);
    this.ledger.forgive(this, id, ({ fact }) => removed.includes(fact));
    return { added: without(after, before), removed };
  }

  async edit() {
    const { id, editor } = this.screen;
    if (!editor?.isEditable) return;
    const { live, chosenIds } = editor.tally;
    const board = this.pick(live);
    const [ids, value] = [[board.id], this.nextValue()];
    const edit = this.pick([
      { type: "setWidth", ids, widthMm: value },
      { type: "changeForm", changes: { [this.pick(FORM_FIELDS)]: String(value) } },
      this.pick([
        { type: "chooseStack", stack: 1, isChosen: !chosenIds.includes(1) },
        { type: "answer", code: "scale", subject: value, changes: { markerSideMm: value } },
        { type: "tape", ids, widthMm: value },
      ]),
      ...(board.source === "ai" ? [{ type: "replace", ids, parts: halvesOf(board.polygon) }] : []),
      ...(live.filter(({ stack }) => stack === 0).length > 2 ? [{ type: "delete", ids }] : []),
    ]);
    const { added } = await this.change(() => editor.apply(edit));
    for (const fact of added) this.ledger.owe({ phone: this, id, fact, isWanted: true, edit });
  }

  async undo() {
    const { id, editor } = this.screen;
    if (!editor?.isEditable || editor.editCount === 0) return;
    const edit = this.app.lastEdit(id);
    const { added, removed } = await this.change(editor.undo);
    this.ledger.forgive(this, id, ({ fact }) => added.includes(fact));
    // A colleague may have done the same, and that stands.
    for (const fact of removed.filter((one) => !isAnyones(one))) {
      this.ledger.owe({ phone: this, id, fact, isWanted: false, edit });
    }
  }

  /** Submit, or Save where the bundle is past that. */
  finish() {
    const { measurement, editor } = this.screen;
    if (!editor?.isEditable) return;
    this.asked.push({ id: measurement.id, volumeM3: editor.tally.volumeM3, waits: Boolean(measurement.upload) });
    if (measurement.upload) return void this.app.submitWhenOnline(measurement, editor.tally);
    const submit = (saved) => can("submit", this.user, measurement) && this.app.performAction("submit", saved);
    ignoreFailure(editor.send().then(submit));
  }

  move(actions) {
    const { measurement } = this.screen;
    const allowed = actions.filter(
      (action) => measurement && !measurement.upload && can(action, this.user, measurement),
    );
    if (allowed.includes("submit")) this.asked.push({ id: measurement.id, volumeM3: measurement.volumeM3 });
    if (allowed.length > 0)
      ignoreFailure(this.app.performAction(this.pick(allowed), measurement, { comment: "Again" }));
  }

  async retake() {
    const { id, measurement, editor } = this.screen;
    if (!editor || !can("retake", this.user, asUploaded(measurement))) return;
    this.takeBackSubmission(id);
    this.ledger.forgive(this, id, ({ edit }) => !edit);
    const shown = factsOf(editor.tally);
    const ofBoards = shown.filter((fact) => !FORM_FIELDS.includes(fact.split(" ")[0]));
    this.ledger.release(this, [...ofBoards, ...factsOf(measurement).filter((fact) => fact.startsWith("photo"))]);
    if (editor.isEditable) this.ledger.forgive(this, id, ({ edit }) => edit?.type !== "changeForm");
    const capture = await this.app.keepCapture(this.photo, id);
    this.ledger.owe({ phone: this, id, fact: `photo ${capture.id}`, isWanted: true });
    await this.app.queueRetake(capture);
  }

  /** Answers whatever the open bundle asks about work that did not go in. */
  async choose() {
    const { id, measurement, editor } = this.screen;
    const goesOn = this.pick([true, true, false]);
    if (measurement?.upload?.refusal) return this.chooseForUpload(measurement.upload, goesOn);
    if (!editor || !this.app.asksToApplyAgain(editor)) return undefined;
    const read = this.app.readableEdits(id);
    let applied = [];
    await this.change(async () => {
      if (goesOn) applied = await this.app.applyAgain(this.screen);
      else await this.app.discardEdits(this.screen);
    });
    const isAmong = (edits, edit) => edits.some((one) => isSame(one, edit));
    this.ledger.forgive(
      this,
      id,
      ({ edit }) =>
        isAmong(read, edit) &&
        !isAmong(
          applied.map(([old]) => old),
          edit,
        ),
    );
    // On another analysis of the photo, the same boards have other ids.
    for (const debt of this.ledger.debts().filter((one) => one.phone === this && one.id === id)) {
      const [old, edit] = applied.find(([one]) => isSame(one, debt.edit)) ?? [];
      if (edit) Object.assign(debt, { edit, fact: old.ids ? debt.fact.replace(old.ids[0], edit.ids[0]) : debt.fact });
    }
    return undefined;
  }

  async chooseForUpload(item, goesOn) {
    const stored = this.app.useMeasurementsStore.getState().summaries.get(item.measurementId);
    if (!goesOn || !stored) {
      await this.app.discardUpload(item);
      // The question says that the edits go with a tally that the phone has made.
      const kept = this.app.readableEdits(item.measurementId);
      const isGivenUp = (edit) => (item.analysed || item.basis?.photoIds) && !kept.some((one) => isSame(one, edit));
      this.ledger.forgive(this, item.measurementId, ({ edit }) => !edit || isGivenUp(edit));
      this.takeBackSubmission(item.measurementId);
      return undefined;
    }
    if (item.refusal.code !== "version_conflict") return this.app.resend(item);
    this.ledger.release(this, this.ledger.factsAt(stored));
    return this.app.resendOver(item, stored);
  }

  /** At rest: each total that was submitted unasked, and each submission that neither went in nor is explained. */
  submissionFaults() {
    const made = this.ledger.submissions.filter(({ phone }) => phone === this);
    const isAmong = (list, { id, volumeM3 }) =>
      list.some((one) => one.id === id && Math.abs(one.volumeM3 - volumeM3) < 1e-9);
    const { submissions } = this.app.currentWork();
    const isLost = (wish) => wish.waits && !isAmong(this.ledger.submissions, wish) && !submissions[wish.id];
    const isParked = (id) =>
      this.app.useQueueStore.getState().items.some((item) => item.measurementId === id && item.refusal);
    const stuck = Object.keys(submissions).filter((id) => !submissions[id].problem && !isParked(id));
    return [
      ...made.filter((one) => !isAmong(this.asked, one)).map(() => `The ${this.name} submitted a total unasked`),
      ...this.asked.filter(isLost).map(() => `The ${this.name} lost a submission`),
      ...stuck.map(() => `The ${this.name}'s submission waits for ever`),
    ];
  }

  /** With Home on screen: whether it leads the user to this piece of their work. */
  shows({ id, fact, edit }) {
    const parked = this.app.useQueueStore.getState().items.find((item) => item.measurementId === id && item.refusal);
    if (!edit) return fact === `photo ${parked?.localId}`;
    // A change to the form travels with the photo that replaced its own.
    if (parked && factsOf(parked.payload).includes(fact)) return true;
    const isPointedTo = Boolean(parked) || this.screen.listed.includes(id);
    return isPointedTo && this.app.readableEdits(id).some((one) => isSame(one, edit));
  }
}
