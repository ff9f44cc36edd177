import { z } from 'zod';

import { headerSchema } from './geometry';

export const COMPRESSED_IMAGE_TYPE = 'sensor_msgs/msg/CompressedImage';
export const RAW_IMAGE_TYPE = 'sensor_msgs/msg/Image';

/** Takes a raw Image too, which alone has an `encoding`. rosbridge sends bytes as base64. */
export const imageSchema = z.object({
  header: headerSchema,
  format: z.string().default(''),
  encoding: z.string().optional(),
  data: z.string(),
});
