import { countOf } from '@/lib/base/text';
import { mostUrgentFirst } from '@/lib/mission/findings/findingsOf';
import type { Finding } from '@/lib/model/finding';
import { showOverlay } from '@/store/overlays';

import { FindingRow } from './FindingRow';
import { reviewPhoto } from '../review/openReview';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Dialog } from '../ui/overlays/Dialog';

const MOST_LISTED = 50;

/** All of one run's. */
export function showFindings(findings: readonly Finding[]): void {
  const hasLaps = findings.some(({ place }) => place && place.lap > 1);
  void showOverlay((close) => (
    <Dialog
      title="What needs a person"
      isWide
      actions={<Button label="Close" variant="primary" testID="dialog-confirm" onPress={close} />}
    >
      {mostUrgentFirst(findings)
        .slice(0, MOST_LISTED)
        .map((finding) => {
          const { lap, photoId } = finding.place ?? {};
          const review = (): void => {
            close();
            if (photoId) reviewPhoto(photoId);
          };
          return (
            <FindingRow
              key={finding.id}
              finding={finding}
              origin={hasLaps && lap ? `lap ${lap}` : ''}
              testID="finding-row"
              onPress={photoId ? review : undefined}
            />
          );
        })}
      {findings.length > MOST_LISTED && (
        <Text tone="second">{`The report has all ${countOf(findings.length, 'finding')}.`}</Text>
      )}
    </Dialog>
  ));
}
