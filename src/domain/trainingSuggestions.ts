import {t} from 'i18next';
import type {Level} from '../models/account';
import {ALL_WEEKDAYS} from './calendar';
import type {Sport} from './sports';
import type {TrainingDraft} from './training';

export type SuggestionGroup = Sport | 'general';

const SUGGESTIONS = {
  general: [
    {drill: 'pushUps', unit: 'reps', dailyTarget: 30},
    {drill: 'bodyweightSquats', unit: 'reps', dailyTarget: 40},
    {drill: 'coreWork', unit: 'minutes', dailyTarget: 6},
    {drill: 'mobility', unit: 'minutes', dailyTarget: 10},
    {drill: 'jumpRope', unit: 'count', dailyTarget: 200},
  ],
  soccer: [
    {drill: 'jugglingTouches', unit: 'count', dailyTarget: 100},
    {drill: 'weakFootPasses', unit: 'reps', dailyTarget: 50},
    {drill: 'coneDribbling', unit: 'minutes', dailyTarget: 10},
    {drill: 'shotsOnGoal', unit: 'count', dailyTarget: 20},
  ],
  basketball: [
    {drill: 'freeThrowsMade', unit: 'count', dailyTarget: 30},
    {drill: 'formShots', unit: 'reps', dailyTarget: 50},
    {drill: 'ballHandling', unit: 'minutes', dailyTarget: 10},
    {drill: 'weakHandLayups', unit: 'reps', dailyTarget: 20},
  ],
  football: [
    {drill: 'catches', unit: 'count', dailyTarget: 50},
    {drill: 'ladderFootwork', unit: 'minutes', dailyTarget: 10},
    {drill: 'stanceAndStarts', unit: 'reps', dailyTarget: 20},
    {drill: 'playbookAndFilm', unit: 'minutes', dailyTarget: 20},
  ],
  volleyball: [
    {drill: 'wallSets', unit: 'reps', dailyTarget: 100},
    {drill: 'passingTouches', unit: 'count', dailyTarget: 50},
    {drill: 'servesToATarget', unit: 'count', dailyTarget: 20},
    {drill: 'approachFootwork', unit: 'reps', dailyTarget: 20},
  ],
  baseball: [
    {drill: 'teeSwings', unit: 'reps', dailyTarget: 50},
    {drill: 'groundBalls', unit: 'count', dailyTarget: 30},
    {drill: 'armCare', unit: 'minutes', dailyTarget: 10},
    {drill: 'baserunningStarts', unit: 'reps', dailyTarget: 10},
  ],
  softball: [
    {drill: 'teeSwings', unit: 'reps', dailyTarget: 50},
    {drill: 'gloveWork', unit: 'minutes', dailyTarget: 10},
    {drill: 'bunts', unit: 'count', dailyTarget: 20},
    {drill: 'armCare', unit: 'minutes', dailyTarget: 10},
  ],
  track: [
    {drill: 'formDrills', unit: 'minutes', dailyTarget: 10},
    {drill: 'strides', unit: 'reps', dailyTarget: 6},
    {drill: 'calfRaises', unit: 'reps', dailyTarget: 40},
    {drill: 'hipMobility', unit: 'minutes', dailyTarget: 10},
  ],
  crossCountry: [
    {drill: 'easyRunning', unit: 'minutes', dailyTarget: 20},
    {drill: 'strides', unit: 'reps', dailyTarget: 6},
    {drill: 'singleLegSquats', unit: 'reps', dailyTarget: 20},
    {drill: 'foamRolling', unit: 'minutes', dailyTarget: 10},
  ],
  swimming: [
    {drill: 'drylandStrength', unit: 'minutes', dailyTarget: 20},
    {drill: 'streamlineJumps', unit: 'reps', dailyTarget: 20},
    {drill: 'shoulderBandWork', unit: 'reps', dailyTarget: 30},
    {drill: 'ankleMobility', unit: 'minutes', dailyTarget: 6},
  ],
  tennis: [
    {drill: 'servesToATarget', unit: 'count', dailyTarget: 30},
    {drill: 'wallRally', unit: 'minutes', dailyTarget: 10},
    {drill: 'shadowSwings', unit: 'reps', dailyTarget: 50},
    {drill: 'ladderFootwork', unit: 'minutes', dailyTarget: 10},
  ],
  wrestling: [
    {drill: 'stanceAndMotion', unit: 'minutes', dailyTarget: 10},
    {drill: 'shadowShots', unit: 'reps', dailyTarget: 30},
    {drill: 'sprawls', unit: 'reps', dailyTarget: 20},
    {drill: 'pullUps', unit: 'reps', dailyTarget: 10},
  ],
  lacrosse: [
    {drill: 'wallBall', unit: 'reps', dailyTarget: 100},
    {drill: 'offHandPasses', unit: 'reps', dailyTarget: 50},
    {drill: 'groundBalls', unit: 'count', dailyTarget: 30},
    {drill: 'dodgingFootwork', unit: 'minutes', dailyTarget: 10},
  ],
  hockey: [
    {drill: 'stickhandling', unit: 'minutes', dailyTarget: 10},
    {drill: 'shotsOnGoal', unit: 'count', dailyTarget: 50},
    {drill: 'skaterJumps', unit: 'reps', dailyTarget: 30},
    {drill: 'hipMobility', unit: 'minutes', dailyTarget: 10},
  ],
  golf: [
    {drill: 'shortPuttsMade', unit: 'count', dailyTarget: 30},
    {drill: 'chipShots', unit: 'reps', dailyTarget: 30},
    {drill: 'slowMotionSwings', unit: 'reps', dailyTarget: 20},
    {drill: 'hipMobility', unit: 'minutes', dailyTarget: 10},
  ],
  gymnastics: [
    {drill: 'handstandPractice', unit: 'minutes', dailyTarget: 6},
    {drill: 'hollowRocks', unit: 'reps', dailyTarget: 30},
    {drill: 'flexibility', unit: 'minutes', dailyTarget: 20},
    {drill: 'stuckLandings', unit: 'count', dailyTarget: 10},
  ],
  cheer: [
    {drill: 'jumps', unit: 'reps', dailyTarget: 20},
    {drill: 'motionDrills', unit: 'minutes', dailyTarget: 10},
    {drill: 'flexibility', unit: 'minutes', dailyTarget: 20},
    {drill: 'routineRunThroughs', unit: 'count', dailyTarget: 4},
  ],
} as const satisfies Record<SuggestionGroup, unknown>;

const TARGET_FACTORS: Record<Level, number> = {rookie: 0.5, varsity: 1, elite: 1.5, pro: 1.5};

/** Lists a group's extra work, with targets scaled to `level`. */
export function listTrainingSuggestions(group: SuggestionGroup, level: Level): TrainingDraft[] {
  return SUGGESTIONS[group].map(({drill, unit, dailyTarget}) => ({
    name: t(`training.drills.${drill}`),
    unit,
    dailyTarget: dailyTarget * TARGET_FACTORS[level],
    weekdays: [...ALL_WEEKDAYS],
  }));
}
