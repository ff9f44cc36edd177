import { z } from 'zod';

/** The kinds of warning that can be agreed to. They are stored, and typed after `--accept`. */
export const warningCodeSchema = z.enum([
  'otherDriver',
  'notAtRest',
  'cable',
  'otherMap',
  'homeOnOtherMap',
  'noWayHome',
  'notLocalized',
  'navigatorInactive',
  'inWall',
  'unmapped',
  'offMap',
  'noRoute',
  'noService',
  'noAction',
  'noCamera',
  'wrongCamera',
  'noDock',
  'badStep',
  'lowStorage',
  'lowBattery',
  'bridgeChanged',
]);

export type WarningCode = z.output<typeof warningCodeSchema>;

/** What someone has read and agreed to. It holds on that map alone. Null is the map at the start. */
export const consentSchema = z.object({
  codes: z.array(warningCodeSchema).readonly(),
  mapId: z.string().nullable(),
});

export type Consent = z.output<typeof consentSchema>;

export const NO_CONSENT: Consent = { codes: [], mapId: null };
