import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/base/geometry/viewport';
import { type Crop, cropOf } from '@/lib/capture/crop';
import { THUMBNAIL_SIDE_PX } from '@/lib/capture/thumbnails';
import type { CapturedImage } from '@/lib/model/photo';
import { usePhotoUri } from '@/store/usePhotoUri';
import { SchemeContext, size, space } from '@/theme';

import { NeedleLine } from './NeedleLine';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useSize } from '../ui/useSize';

interface Props {
  photo: CapturedImage;
  /** Shows all of it, also where it has a crop. */
  isWhole?: boolean;
  /** In a list: it comes from the thumbnail where that is sharp enough, and fills the frame. */
  isSmall?: boolean;
  /** Draws the needle that the app read. */
  showsNeedle?: boolean;
  /** For a screen reader. Leave it out where the parent has one. */
  label?: string;
  /** Goes on the image. */
  testID?: string;
}

const WORDS_FROM_WIDTH = 120;

function Missing({ frame, mayBeOnRobot }: { frame: Size; mayBeOnRobot: boolean }): ReactNode {
  return (
    <SchemeContext value="dark">
      <Icon glyph={ImageOff} tone="warning" size={size.iconSmall} />
      {frame.width >= WORDS_FROM_WIDTH && (
        <Text variant="label" tone="warning" testID="photo-unreadable" style={styles.words}>
          {mayBeOnRobot ? 'Not fetched from the robot' : 'The photo’s file cannot be read'}
        </Text>
      )}
    </SchemeContext>
  );
}

const scaleOf = (crop: Crop, frame: Size): number =>
  Math.min(frame.width / crop.width, frame.height / crop.height);

/** Where the whole photo lies, with this crop in the middle of the frame. */
export function placeOf(
  photo: Size,
  crop: Crop,
  frame: Size,
): Size & { left: number; top: number } {
  const scale = scaleOf(crop, frame);
  return {
    left: (frame.width - crop.width * scale) / 2 - crop.x * scale,
    top: (frame.height - crop.height * scale) / 2 - crop.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };
}

function Placed(props: Props & { frame: Size; crop: Crop | null }): ReactNode {
  const { photo, isSmall, label = '', testID, frame, crop } = props;
  // A new photo has no thumbnail for a moment. Changing over when it comes would flicker.
  const [thumbnailPath] = useState(photo.thumbnailPath);
  const scale = crop ? scaleOf(crop, frame) : 0;
  const isThumbnailEnough = Math.max(photo.width, photo.height) * scale <= THUMBNAIL_SIDE_PX;
  const path = (isSmall && isThumbnailEnough && thumbnailPath) || photo.filePath;
  const { uri, isMissing, mayBeOnRobot, onError } = usePhotoUri(photo.id, path);
  if (isMissing) return <Missing frame={frame} mayBeOnRobot={mayBeOnRobot} />;
  if (uri === null) return null;
  const place = crop && placeOf(photo, crop, frame);
  return (
    <Image
      testID={testID}
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit={isSmall ? 'cover' : 'contain'}
      loading="eager"
      // A large view can be scaled up after it is laid out, so it needs all its pixels.
      allowDownscaling={!!isSmall}
      onError={onError}
      style={place ? [styles.placed, place] : StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with a photo's steady crop, or with the whole photo where it has none. */
export function PhotoView(props: Props): ReactNode {
  const { photo, isWhole, isSmall, showsNeedle } = props;
  const [frame, onLayout] = useSize();
  const isCropped = !isWhole && photo.subjectBox !== null;
  const isMeasured = frame.width > 0 && frame.height > 0;
  const crop = isCropped && isMeasured ? cropOf(photo, frame.width / frame.height) : null;
  const needle = showsNeedle && isMeasured && photo.answer?.needle;
  // A small photo without a crop is cut to fill its frame, so nothing is drawn on it.
  const shown = crop ?? (!isSmall && { x: 0, y: 0, width: photo.width, height: photo.height });
  return (
    <View style={styles.frame} onLayout={onLayout}>
      {(!isCropped || isMeasured) && <Placed key={photo.id} {...props} frame={frame} crop={crop} />}
      {needle && shown && (
        <NeedleLine needle={needle} frame={frame} place={placeOf(photo, shown, frame)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    // Touches go to the parent, and a browser never starts to drag the image.
    pointerEvents: 'none',
  },
  placed: { position: 'absolute' },
  words: { textAlign: 'center', paddingHorizontal: space.xs },
});
