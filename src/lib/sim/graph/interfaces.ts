/* The message, service and action types that rosapi can describe. */
import { shortType } from './schemas';

const STAMPED_POSE = 'geometry_msgs/PoseStamped';
const DURATION = 'builtin_interfaces/Duration';
const DRIVE = `geometry_msgs/Point target, float speed, ${DURATION} time_allowance`;

/** The fields of a message, a request or a goal: a type, a name, and a default where it has one. */
const FIELDS: Record<string, string> = {
  'builtin_interfaces/msg/Duration': 'int32 sec, uint32 nanosec',
  'builtin_interfaces/msg/Time': 'int32 sec, uint32 nanosec',
  'geometry_msgs/msg/Point': 'double x, double y, double z',
  'geometry_msgs/msg/Pose': 'geometry_msgs/Point position, geometry_msgs/Quaternion orientation',
  'geometry_msgs/msg/PoseStamped': 'std_msgs/Header header, geometry_msgs/Pose pose',
  'geometry_msgs/msg/PoseWithCovariance': 'geometry_msgs/Pose pose, double[36] covariance',
  'geometry_msgs/msg/PoseWithCovarianceStamped':
    'std_msgs/Header header, geometry_msgs/PoseWithCovariance pose',
  'geometry_msgs/msg/Quaternion': 'double x, double y, double z, double w 1.0',
  'geometry_msgs/msg/Twist': 'geometry_msgs/Vector3 linear, geometry_msgs/Vector3 angular',
  'geometry_msgs/msg/TwistStamped': 'std_msgs/Header header, geometry_msgs/Twist twist',
  'geometry_msgs/msg/Vector3': 'double x, double y, double z',
  'irobot_create_msgs/action/Dock': '',
  'irobot_create_msgs/action/Undock': '',
  'lifecycle_msgs/srv/GetState': '',
  'nav2_msgs/action/AssistedTeleop': `${DURATION} time_allowance`,
  'nav2_msgs/action/BackUp': DRIVE,
  'nav2_msgs/action/ComputePathToPose': `${STAMPED_POSE} goal, ${STAMPED_POSE} start, string planner_id, boolean use_start`,
  'nav2_msgs/action/DockRobot': `boolean use_dock_id True, string dock_id, ${STAMPED_POSE} dock_pose, string dock_type, float max_staging_time 1000.0, boolean navigate_to_staging_pose True`,
  'nav2_msgs/action/DriveOnHeading': DRIVE,
  'nav2_msgs/action/FollowPath':
    'nav_msgs/Path path, string controller_id, string goal_checker_id, string progress_checker_id',
  'nav2_msgs/action/FollowWaypoints': `uint32 number_of_loops, uint32 goal_index, ${STAMPED_POSE}[] poses`,
  'nav2_msgs/action/NavigateThroughPoses': `${STAMPED_POSE}[] poses, string behavior_tree`,
  'nav2_msgs/action/NavigateToPose': `${STAMPED_POSE} pose, string behavior_tree`,
  'nav2_msgs/action/Spin': `float target_yaw, ${DURATION} time_allowance`,
  'nav2_msgs/action/UndockRobot': 'string dock_type, float max_undocking_time 30.0',
  'nav2_msgs/action/Wait': `${DURATION} time`,
  'nav2_msgs/srv/ClearEntireCostmap': 'std_msgs/Empty request',
  'nav2_msgs/srv/ManageLifecycleNodes': 'uint8 command',
  'nav2_msgs/srv/SaveMap':
    'string map_topic, string map_url, string image_format, string map_mode, float free_thresh, float occupied_thresh',
  'nav_msgs/msg/Path': `std_msgs/Header header, ${STAMPED_POSE}[] poses`,
  'slam_toolbox/srv/Reset': 'boolean pause_new_measurements',
  'slam_toolbox/srv/SaveMap': 'std_msgs/String name',
  'slam_toolbox/srv/SerializePoseGraph': 'string filename',
  'std_msgs/msg/Bool': 'boolean data',
  'std_msgs/msg/Empty': '',
  'std_msgs/msg/Float64': 'double data',
  'std_msgs/msg/Header': 'builtin_interfaces/Time stamp, string frame_id',
  'std_msgs/msg/Int32': 'int32 data',
  'std_msgs/msg/Int64': 'int64 data',
  'std_msgs/msg/String': 'string data',
  'std_srvs/srv/Empty': '',
  'std_srvs/srv/SetBool': 'boolean data',
  'std_srvs/srv/Trigger': '',
};

const SUFFIXES = { msg: '', srv: '_Request', action: '_Goal' };
const EXAMPLES: Record<string, string> = {
  boolean: 'False',
  double: '0.0',
  float: '0.0',
  string: '',
};

export const INTERFACES = Object.keys(FIELDS);

export type InterfaceKind = keyof typeof SUFFIXES;

function fieldOf(text: string): { name: string; type: string; length: number; example: string } {
  const [, type = '', size, name = '', given] = /^([\w/]+)(?:\[(\d*)\])? (\w+) ?(.+)?$/.exec(text)!;
  if (size !== undefined) return { name, type, length: Number(size), example: '[]' };
  const usual = type.includes('/') ? '{}' : (EXAMPLES[type] ?? '0');
  return { name, type, length: -1, example: given ?? usual };
}

/** The type and each type inside it, once, depth first. Empty for a type that is not known. */
export function typedefsOf(kind: InterfaceKind, type: string, seen = new Set<string>()): object[] {
  const name = shortType(type);
  const definition = FIELDS[name.replace('/', `/${kind}/`)];
  if (definition === undefined || seen.has(name)) return [];
  seen.add(name);
  const fields = definition.split(', ').filter(Boolean).map(fieldOf);
  const typedef = {
    type: name + SUFFIXES[kind],
    fieldnames: fields.map((field) => field.name),
    fieldtypes: fields.map((field) => field.type),
    fieldarraylen: fields.map((field) => field.length),
    examples: fields.map((field) => field.example),
    // rosapi fills these with the internals of its Python classes.
    constnames: ['SLOT_TYPES'],
    constvalues: ['()'],
  };
  return [typedef, ...fields.flatMap((field) => typedefsOf('msg', field.type, seen))];
}
