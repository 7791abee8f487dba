import { MAX_INACTIVITY_DAYS, MIN_INACTIVITY_DAYS } from '@vault/protocol/legacy';
import * as z from 'zod';
import { defineKind } from './kind';

const PERIOD_MESSAGE = `Enter a number of days from ${MIN_INACTIVITY_DAYS} to ${MAX_INACTIVITY_DAYS}`;

export const inactivityDaysSchema = z
  .int(PERIOD_MESSAGE)
  .min(MIN_INACTIVITY_DAYS, PERIOD_MESSAGE)
  .max(MAX_INACTIVITY_DAYS, PERIOD_MESSAGE);

/** The record carries an undated hold with its own id, which names the trusted member. So does each chosen record. */
export const legacyPlanKind = defineKind({
  name: 'legacy-plan',
  side: 'vault',
  schema: z.looseObject({ inactivityDays: inactivityDaysSchema, letter: z.string() }),
  defaultSharing: 'private',
  getTitle: () => 'Legacy plan',
});
