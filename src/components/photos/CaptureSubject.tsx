import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoToMark } from '@/store/photos';
import { size } from '@/theme';

import { PhotoThumbnail } from './PhotoThumbnail';
import { MarkSubjectButton } from './markSubject';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

/** For a capture step's form: what it should show, and the way to mark that. */
export function CaptureSubject({ stepId }: { stepId: string }): ReactNode {
  const { data: photo } = usePhotoToMark(stepId);
  if (photo === null) {
    return (
      <Text variant="secondary" tone="second">
        Once it has a photo, you can mark the subject here.
      </Text>
    );
  }
  return (
    photo && (
      <Row>
        <PhotoThumbnail photo={photo} isCompact style={styles.photo} testID="subject-photo" />
        <MarkSubjectButton stepId={stepId} style={styles.mark} />
      </Row>
    )
  );
}

const styles = StyleSheet.create({ photo: { width: size.toolWidth }, mark: { flex: 1 } });
