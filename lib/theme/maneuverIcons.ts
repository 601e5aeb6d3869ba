import type { IconName } from './icons';

/** Keyed by the Routes API's manoeuvre names. The arrows are never mirrored for right-to-left text. */
const MANEUVER_ICONS: Partial<Record<string, IconName>> = {
  DEPART: 'navigation-variant',
  TURN_LEFT: 'arrow-left-top',
  TURN_RIGHT: 'arrow-right-top',
  TURN_SLIGHT_LEFT: 'arrow-top-left',
  TURN_SLIGHT_RIGHT: 'arrow-top-right',
  TURN_SHARP_LEFT: 'arrow-bottom-left',
  TURN_SHARP_RIGHT: 'arrow-bottom-right',
  UTURN_LEFT: 'arrow-u-down-left',
  UTURN_RIGHT: 'arrow-u-down-right',
  RAMP_LEFT: 'arrow-top-left',
  RAMP_RIGHT: 'arrow-top-right',
  FORK_LEFT: 'arrow-top-left',
  FORK_RIGHT: 'arrow-top-right',
  MERGE: 'call-merge',
  ROUNDABOUT_LEFT: 'arrow-left-circle-outline',
  ROUNDABOUT_RIGHT: 'arrow-right-circle-outline',
  FERRY: 'ferry',
  FERRY_TRAIN: 'train',
};

/** Any other `maneuver`, such as STRAIGHT or NAME_CHANGE, continues ahead. */
export function getManeuverIcon(maneuver: string): IconName {
  return MANEUVER_ICONS[maneuver] ?? 'arrow-up';
}
