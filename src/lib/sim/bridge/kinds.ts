/** How one release of rosbridge behaves on its default settings. */
export interface BridgeTraits {
  distro: 'jazzy' | 'humble';
  /** Serves the profile's topics, the sample services and the actions, and is silent otherwise. */
  isMinimal: boolean;
  /** A goal or a call keeps its socket from being read until it ends. */
  isBlocking: boolean;
  /** Stops answering for good when a topic's last subscriber leaves. */
  isFragile: boolean;
  defaultCallTimeoutSec: number;
  readsCallTimeout: boolean;
  readsQos: boolean;
  repliesToRefusedGoals: boolean;
  servesFeedbackTopic: boolean;
  /** The types that rosapi can be asked to describe. Asking for another kills it. */
  describes: 'any' | 'known' | 'none';
  /** What a subscription that asks for `png` gets. */
  png: 'png' | 'json' | 'nothing';
  /** With this many frames waiting on a socket, new ones are dropped. */
  mostWaitingFrames: number;
}

const jazzy: BridgeTraits = {
  distro: 'jazzy',
  isMinimal: false,
  isBlocking: false,
  isFragile: false,
  defaultCallTimeoutSec: 5,
  readsCallTimeout: true,
  readsQos: true,
  repliesToRefusedGoals: true,
  servesFeedbackTopic: true,
  describes: 'any',
  png: 'png',
  mostWaitingFrames: 1000,
};

const humble: BridgeTraits = {
  ...jazzy,
  distro: 'humble',
  isBlocking: true,
  defaultCallTimeoutSec: Infinity,
};

const UNPATCHED = {
  readsQos: false,
  repliesToRefusedGoals: false,
  servesFeedbackTopic: false,
  describes: 'known',
  png: 'nothing',
  mostWaitingFrames: Infinity,
} as const;

export const BRIDGES = {
  /** 2.7.1. Kilted and Rolling behave alike. */
  jazzy,
  /** 2.0.8 */
  humble,
  /** 2.3.0 */
  'jazzy-old': { ...jazzy, ...UNPATCHED },
  /** 2.0.0 */
  'humble-old': { ...humble, ...UNPATCHED, readsCallTimeout: false, describes: 'none' },
  /** 2.5.0 and 3.1.0 at their unluckiest */
  fragile: { ...jazzy, isFragile: true },
  minimal: {
    ...jazzy,
    isMinimal: true,
    defaultCallTimeoutSec: Infinity,
    readsCallTimeout: false,
    png: 'json',
  },
} satisfies Record<string, BridgeTraits>;

export type BridgeKind = keyof typeof BRIDGES;
