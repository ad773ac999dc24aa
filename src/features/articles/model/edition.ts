import { LEVELS, type Level } from '../../../shared/model/levels';
import { HOUR_MS } from '../../../shared/model/time';
import type { Story, VersionSummary } from './story';

/** A day, and some slack for a run that ends later than the one before. */
const EDITION_LIFETIME_MS = 26 * HOUR_MS;

/** Splits stories, newest first, into today's edition (empty when the newest is too old) and those before it. */
export function splitEdition(stories: readonly Story[], nowMs: number): { edition: Story[]; past: Story[] } {
  const newest = stories.filter(({ publishDate }) => publishDate === stories[0]?.publishDate);
  const isCurrent = newest.some(({ releasedAt }) => nowMs - Date.parse(releasedAt) < EDITION_LIFETIME_MS);
  const edition = isCurrent ? newest : [];
  return { edition, past: stories.slice(edition.length) };
}

/** The version at `level`, or else the nearest one that is ready, the easier of two. */
export function versionNearest(story: Story, level: Level): VersionSummary | undefined {
  const distance = (version: VersionSummary): number => Math.abs(LEVELS.indexOf(version.level) - LEVELS.indexOf(level));
  const least = Math.min(...story.versions.map(distance));
  return story.versions.find((version) => distance(version) === least);
}
