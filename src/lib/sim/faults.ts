/** Faults that hold for as long as they are switched on. */
const CONDITIONS = {
  'blocking-sockets': 'A goal or a call blocks its socket until it ends, as on Humble',
  'stamped-velocity': '/cmd_vel takes TwistStamped and ignores Twist',
  'slow-map': 'The map comes in 1 MB fragments and stalls the bridge for 1 s',
  'no-map': 'Nothing publishes a map',
  'no-pose-topic': 'The pose is in TF alone',
  'no-map-transform': 'TF lacks map to odom',
  unlocalized: 'No pose in the map frame until an initial pose is set',
  'laser-turned': 'The laser is mounted turned by 90 degrees',
  'laser-upside-down': 'The laser is mounted upside down',
  'bad-ranges': 'The scan is [1.2, null, 0, 99] with limits 0.12 to 3.5',
  namespaced: 'Every name is under /robot1',
  'shared-tf': 'Names are under /robot1, one global /tf has robot1/… and robot2/…, and no AMCL',
  'lio-frames': 'TF is map, camera_init, body, and there is no AMCL',
  'late-tf': '/tf comes 300 ms after the scans',
  'jittery-localizer': 'map to odom jumps by 4 cm five times a second',
  'ws-path': 'The bridge answers only at the path /ws',
  'no-action-ops': 'The bridge drops send_action_goal, as rosbridge 1.3.2 does',
  'wheels-held': 'The wheels do not turn, whatever is commanded',
  'nan-covariance': 'Every second pose holds a bare NaN, starting with the first',
  'raw-image': 'The camera topic is a raw Image',
  'depth-image': 'The camera topic carries compressedDepth',
  'no-camera': 'Nothing publishes pictures',
  'laggy-camera': 'Frames arrive 3 s after they were made',
  'zero-stamps': "The camera's stamps are all zero",
  'stopped-camera': 'The camera has stopped, and new subscribers get its last frame',
  'frozen-camera': 'The camera repeats one picture under fresh stamps',
  'cut-frames': 'Frames lose their second half',
  'padded-frames': 'Frames are padded with zeros',
  'no-huffman-tables': 'JPEG frames lack their Huffman tables, as from many USB cameras',
  'dark-frames': 'The lights are out',
  'sim-time': "The robot's clock starts at 21 s",
  'no-nav2': 'There is no navigation action server',
  'abort-goals': 'Goals abort with code 208',
  'reject-goals': 'Nav2 is inactive and rejects goals',
  'ignore-goals': 'Goals are rejected without a reply',
  'jumpy-feedback': 'distance_remaining is 0, 0.1, 12.4, 11.9, 15.0 at 100 Hz',
  'stop-short': 'Goals succeed 0.8 m short',
  'false-arrival': 'Goals succeed 3 m short',
  'wild-battery': "The battery's percentage is 24.3",
  'low-battery': 'The battery is at 8%',
} as const;

/** Faults that wait for their cue, play once, and switch themselves off. */
const SCENES = {
  'radio-hole': 'After 1 s of driving nothing passes for 10 s, and nothing closes',
  'drop-while-driving': 'After 1 s of driving every socket drops',
  'late-motion': 'After 1 s of driving the open sockets stall for 8 s, while new ones work',
  'drop-mid-leg': '2 s into a goal every socket drops',
  outage: '1 s into a goal every socket drops, and dials fail for 10 s',
  'frozen-server': '1 s into a goal the action server freezes for 10 s',
  'rival-goal': '2 s into a goal another client sends the robot back to its start',
  'blocked-goal': 'A cart is put on the next goal',
  'cut-on-arrival': 'For 3 s after the next arrival frames are cut, and from then on padded',
  'late-map': 'The map publisher starts 5 s after the first connection',
  deaf: '5 s after the first connection the bridge stops answering',
} as const;

export const FAULTS = { ...CONDITIONS, ...SCENES };

export type Fault = keyof typeof FAULTS;
export type Scene = keyof typeof SCENES;
