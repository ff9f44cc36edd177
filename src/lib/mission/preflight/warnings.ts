/* What can be said before the robot sets off, as codes with parameters. Logic reads only the codes. */
import { type Consent, type WarningCode, warningCodeSchema } from '../../model/consent';
import type { Objection } from '../interlock';

type Names = { names: readonly string[] };

export type Warning =
  | Objection
  | { code: 'notLocalized' | 'navigatorInactive' }
  | ({ code: 'inWall' | 'unmapped' | 'offMap' | 'noRoute' | 'noWayHome' } & Names)
  | ({ code: 'noService' | 'noAction' | 'noCamera' | 'noDock' } & Names)
  | { code: 'wrongCamera' | 'badStep'; name: string; fault: string }
  | { code: 'lowStorage'; freeBytes: number }
  /** `usedPercent` is what earlier runs took, where the charge is not low yet. */
  | { code: 'lowBattery'; percent: number; usedPercent: number | null; hasHome: boolean };

/** These only need reading, so they hold up no start. */
export type Note =
  | { code: 'firstRun' | 'batteryUnknown' | 'undocksFirst' }
  | ({ code: 'leftOut' | 'routeMayClear' } & Names)
  | { code: 'chargesFirst'; percent: number }
  | { code: 'chargesOnTheWay'; percent: number; usedPercent: number };

export type Notice = Warning | Note;

const WARNING_CODES: readonly string[] = warningCodeSchema.options;

/** False for a note, and for an objection that nobody can overrule. */
export function isAcceptable<One extends Notice>(
  notice: One,
): notice is One & { code: WarningCode } {
  return WARNING_CODES.includes(notice.code);
}

export function consentTo(notices: readonly Notice[], mapId: string | null): Consent {
  return { codes: [...new Set(notices.filter(isAcceptable).map(({ code }) => code))], mapId };
}
