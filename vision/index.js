// The steps of an analysis, in order: picture, markers, looks, outlines, stacks, joints, edges, plane. Only node/ uses Node.
import { area } from "../core/geometry.js";
import { orderByLayer } from "../core/numbering.js";
import { clamp, median, roundTo } from "../core/statistics.js";
import { judgeBoards } from "./doubts/boards.js";
import { suspectGaps } from "./doubts/gaps.js";
import { isHardToRead, warningsOn } from "./doubts/photo.js";
import { fitEdges } from "./edges/fit.js";
import { withCoveredBoards } from "./joints/covered.js";
import { decideJoints } from "./joints/decide.js";
import { findMarkers } from "./markers/find.js";
import { MODEL_VERSION } from "./model/version.js";
import { isCutBy, mapShape, polygonOf, sizeOf } from "./outlines/shape.js";
import { squareEnds } from "./plane/square.js";
import { surveyFace, thicknessOn } from "./plane/survey.js";
import { findBundle } from "./search.js";
import { contactsAmong } from "./stacks/contacts.js";
import { markersBy } from "./stacks/marked.js";

// The boards of some stacks that are taken together, each with its stack and its verdict, and the gaps between them.
async function boardsOf(stacks, firstId, markers, { view, framing }, picture, tools) {
  const outlines = stacks.flatMap((stack, i) => stack.map((outline) => ({ ...outline, stack: firstId + i })));
  const { boards: fitted, edgeSpread } = fitEdges(
    picture,
    await decideJoints(outlines, view, picture, tools),
    framing.scale,
  );
  const boards = withCoveredBoards(fitted, markers).map((board) => ({ ...board, isCut: isCutBy(board, picture) }));
  const verdicts = judgeBoards(boards, view);
  return {
    boards: boards.map((board, i) => ({ ...board, ...verdicts[i] })),
    gaps: suspectGaps(contactsAmong(boards), view),
    edgeSpread,
  };
}

/**
 * Finds the boards of a bundle and of the stacks near it, and the plane of its end face. It needs nothing from the bundle form.
 *
 * (picture: {data: upright RGB bytes, width, height, channels: 3, photo: the full {width, height}, focalShare},
 * {resample(picture, region, size) -> Promise of that region's RGB bytes at that size, runNetwork(name, RGB bytes, size) ->
 * Promise of the network's `maps`}) -> Promise of an analysis, as core/analysis.js defines it.
 */
export async function analysePicture(picture, tools) {
  const allMarkers = await findMarkers(picture);
  const seen = await findBundle(picture, allMarkers, tools);
  const ownMarkers = markersBy(allMarkers, seen.chosen.flat());
  const bundle = await boardsOf(seen.chosen, 0, ownMarkers, seen, picture, tools);
  const groups = [bundle];
  for (const [i, stack] of seen.others.entries())
    groups.push(await boardsOf([stack], seen.chosen.length + i, [], seen, picture, tools));

  const frame = { ...picture.photo, focalShare: picture.focalShare };
  const toPhoto = ([x, y]) => [(x * frame.width) / picture.width, (y * frame.height) / picture.height];
  const inPhoto = (board) => {
    const shape = mapShape(board.shape, toPhoto);
    return { ...board, ...sizeOf(shape), shape };
  };
  const boards = groups.flatMap((group) => group.boards).map(inPhoto);
  const isChosen = (stack) => stack < seen.chosen.length;
  // With no bundle, the plane is that of the first stack that is offered.
  const subject = boards.filter(({ stack }) => isChosen(stack) || stack === 0);
  const markers = ownMarkers.map(({ id, corners }) => ({
    id,
    corners: corners.map(toPhoto),
  }));
  const { markerFit, boardFit, isSteep } = surveyFace(subject, markers, frame);
  const plane = (markerFit ?? boardFit)?.plane;

  const rounded = ([x, y]) => [clamp(Math.round(x), 0, frame.width), clamp(Math.round(y), 0, frame.height)];
  const hasArea = ({ polygon }) => area(polygon) > 0;
  const found = boards.map(({ shape, stack, confidence, doubt, joint }) => ({
    polygon: polygonOf(squareEnds(shape, plane)).map(rounded),
    confidence: roundTo(confidence, 2),
    doubtful: doubt !== null,
    doubt,
    ...(doubt === "maybe_two" && { joint: rounded(toPhoto(joint)) }),
    stack,
  }));
  const stacks = [...new Set(boards.map(({ stack }) => stack))].map((id) => ({
    id,
    chosen: isChosen(id),
    thickness: Math.abs(
      median(boards.filter(({ stack }) => stack === id).map((board) => thicknessOn(board, boardFit.plane))),
    ),
  }));
  const gaps = groups
    .flatMap((group) => group.gaps)
    .map(({ shape, after }) => ({ polygon: polygonOf(shape).map(toPhoto).map(rounded), stack: after.stack }));
  return {
    modelVersion: MODEL_VERSION,
    boards: [true, false].flatMap((chosen) =>
      orderByLayer(
        found.filter((board) => isChosen(board.stack) === chosen && hasArea(board)),
        plane,
      ),
    ),
    survey: {
      photoWidth: frame.width,
      photoHeight: frame.height,
      markerFit,
      boardFit,
      warnings: seen.chosen.length > 0 ? warningsOn(subject, { plane, edgeSpread: bundle.edgeSpread, isSteep }) : [],
      stacks,
      choiceUnsure: seen.isUnsure || isHardToRead(bundle.boards),
      gaps: gaps.filter(hasArea),
    },
  };
}
