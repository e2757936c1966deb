import { useCallback } from "react";
import { shotsLeft } from "../../measuring/photoCapture/guidance.js";
import { suggestShots } from "../../measuring/photoCapture/suggestShots.js";
import { MOST_PHOTOS } from "../../measuring/photoModel/photo.js";
import { useApp } from "../../state/hooks.js";
import { loadPhotoSurvey } from "../../state/photos/photoCapture.js";
import { useJobResult } from "../useJobResult.js";
import { useLoaded } from "../useLoaded.js";

function* suggestedOnceSurveyed(survey, photoPoints) {
  const ownPoints = photoPoints.map((point) => point.position);
  if (!survey) return null;
  const shots = yield* suggestShots(survey, ownPoints);
  return { survey, ownPoints, shots, points: [...new Set([...ownPoints, ...shots.map((shot) => shot.point)])] };
}

function* tickedOff(suggested, frames) {
  if (!suggested) return null;
  const left = yield* shotsLeft(suggested.shots, suggested.survey, frames);
  return { ...suggested, shots: left.slice(0, MOST_PHOTOS - frames.length) };
}

/**
 * Gives `{ plan, failure }`. The plan is null at first, and then `{ survey, points, ownPoints, shots }`: all capture
 * points, those of them that the user has placed, and the shots that are still to take.
 */
export function usePhotoPlan(record) {
  const app = useApp();
  const { capture, photoPoints, photoFrames } = record;
  const { value: survey, failure } = useLoaded(capture.id, () => loadPhotoSurvey(app, record));
  const suggested = useJobResult(useCallback(() => suggestedOnceSurveyed(survey, photoPoints), [survey, photoPoints]));
  const plan = useJobResult(useCallback(() => tickedOff(suggested, photoFrames), [suggested, photoFrames]));
  return { plan, failure };
}
