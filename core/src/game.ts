import { STATUSES } from "./status";

export const SCORE_REASONS = [...STATUSES, "deleted"] as const;
export type ScoreReason = (typeof SCORE_REASONS)[number];

export interface ScoreRule {
  readonly points: number;
  /** The event also takes back whatever the report has earned so far. */
  readonly reversesEarned: boolean;
}

export const SCORE_RULES: Readonly<Record<ScoreReason, ScoreRule>> = {
  submitted: { points: 10, reversesEarned: false },
  acknowledged: { points: 20, reversesEarned: false },
  resolved: { points: 30, reversesEarned: false },
  false: { points: -25, reversesEarned: true },
  deleted: { points: 0, reversesEarned: true },
};

export const POINTS_PER_LEVEL = 100;

/** What an event is worth before the floor, for a report that has earned `earned` points. */
export function pointsDue(reason: ScoreReason, earned: number): number {
  const { points, reversesEarned } = SCORE_RULES[reason];
  return reversesEarned ? points - earned : points;
}

/** The points an event really applies: a score stops at 0 and carries no debt. */
export function pointsApplied(reason: ScoreReason, earned: number, score: number): number {
  return Math.max(0, score + pointsDue(reason, earned)) - score;
}

export function levelOf(score: number): number {
  return Math.floor(score / POINTS_PER_LEVEL) + 1;
}

export interface LevelProgress {
  level: number;
  /** From 0 up to, and never reaching, 1. */
  fraction: number;
  pointsToNext: number;
}

export function levelProgress(score: number): LevelProgress {
  const intoLevel = score % POINTS_PER_LEVEL;
  return {
    level: levelOf(score),
    fraction: intoLevel / POINTS_PER_LEVEL,
    pointsToNext: POINTS_PER_LEVEL - intoLevel,
  };
}
