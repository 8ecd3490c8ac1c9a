import { POINTS_PER_LEVEL, type ScoreReason } from "@townmend/core";
import { counted } from "./common";

const REASONS: Record<ScoreReason, string> = {
  submitted: "Report submitted",
  acknowledged: "Report acknowledged",
  resolved: "Report resolved",
  false: "Report marked false",
  deleted: "Report deleted",
};

export const SCORE = {
  title: "Score",
  points: (points: number): string => counted(points, "point"),
  level: (level: number): string => `Level ${level}`,
  levelWord: "Level",
  toNextLevel: (points: number, level: number): string =>
    `${points} more to level\u00A0${level + 1}`,
  signed: (points: number): string =>
    points > 0 ? `+${points}` : String(points).replace("-", "−"),
  reasons: REASONS,
  rules: "How points work",
  reverses: "It also loses its earlier points",
  rulesNote: `A level takes ${POINTS_PER_LEVEL} points. Your score never drops below zero.`,
  ledger: "Your points",
  emptyLedger: "No points yet",
  emptyLedgerHint: "Your first report earns the first ones.",
};
