import { logError } from '@/lib/base/diagnostics';
import type { CapturedImage } from '@/lib/model/photo';
import { photoTitle } from '@/lib/model/photoTitle';
import { misreadDialOf } from '@/store/readings';
import { showToast } from '@/store/toasts';

import { markSubject } from '../photos/markSubject';

/** After a correction, where that dial has needed several. */
export async function suggestTeaching(corrected: CapturedImage): Promise<void> {
  const misread = await misreadDialOf(corrected).catch((error: unknown) =>
    logError('storage', 'count the corrections', error),
  );
  if (!misread) return;
  showToast({
    text: `${photoTitle(corrected)} has been misread ${misread.count} times lately`,
    tone: 'warning',
    link: { label: 'Teach it again', onPress: () => void markSubject(misread.reference) },
  });
}
