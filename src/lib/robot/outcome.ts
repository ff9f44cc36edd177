/** How a command ended, as far as there is evidence. `message` is in plain words. */
export type Outcome =
  | { kind: 'succeeded'; message: string; reply?: unknown }
  /** `errorCode` is the `error_code` of an action's result, where that is not 0. */
  | { kind: 'failed'; code: FailureCode; message: string; errorCode?: number; reply?: unknown }
  /** Seen to have ended because it was canceled, or canceled before it was sent. */
  | { kind: 'canceled' }
  /** Another goal took its place. */
  | { kind: 'replaced'; by: 'us' | 'anotherClient' }
  /** It never left the phone, so sending it again repeats nothing. */
  | { kind: 'notSent'; message: string }
  /** It left the phone, and nothing shows how it ended. Another client may have been at work. */
  | { kind: 'unknown'; message: string; sawOtherGoal?: true };

export type FailureCode =
  'rejected' | 'aborted' | 'refused' | 'timeout' | 'wrongType' | 'noImage' | 'storage';
