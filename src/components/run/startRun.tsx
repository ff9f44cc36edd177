import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { systemClock } from '@/lib/base/time/clock';
import { isAcceptable } from '@/lib/mission/preflight/warnings';
import { type PreflightNotice, type ReadRequest } from '@/lib/session/startRun';
import type { Session } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { openRun } from './openRun';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { CANCEL, choose, MAIN } from '../ui/overlays/confirm';

/** A quicker preflight needs no word. */
const QUIET_MS = 1200;

const LOOKS = {
  warning: { glyph: TriangleAlert, tone: 'warning' },
  note: { glyph: Info, tone: 'primary' },
} as const;

function askToRun(name: string, notices: readonly PreflightNotice[]): Promise<true | undefined> {
  const label = notices.some(({ kind }) => kind === 'warning') ? 'Run anyway' : 'Run';
  return choose({
    title: `Before ${name} runs`,
    isWide: true,
    answers: [CANCEL, { ...MAIN, label, testID: 'run-start', value: true }],
    more: notices.map(({ kind, title, hint }) => (
      <Row key={title} testID="preflight-notice" style={styles.notice}>
        <Icon {...LOOKS[kind]} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary" tone="second">
            {hint}
          </Text>
        </View>
      </Row>
    )),
  });
}

async function checkAndStart(session: Session, read: ReadRequest): Promise<void> {
  let missionName = '';
  const cancelNote = systemClock.after(QUIET_MS, () => showToast({ text: 'Checking the route…' }));
  const checked = await session.runs
    .checkRun(async () => {
      const request = await read();
      missionName = request?.mission.name ?? '';
      return request;
    })
    .finally(cancelNote);
  if (checked.kind === 'refused') {
    const other = session.runs.view.getState()?.outline;
    const link =
      other?.summary.endedAt === null
        ? { label: 'Show', onPress: () => openRun(other.plan.id) }
        : undefined;
    return showToast({ text: checked.message, tone: 'warning', link });
  }
  if (checked.questions.length > 0 && !(await askToRun(missionName, checked.questions))) return;
  const result = await checked.proceed();
  if (result.kind === 'started') return openRun(result.runId);
  // Something has changed while the question was open.
  if (result.objections?.every(isAcceptable)) return checkAndStart(session, read);
  showToast({ text: result.message, tone: 'warning' });
}

/** The preflight takes a moment, in which a second tap must not queue a second run. */
let isStarting = false;

/** Starts a run behind its preflight, and opens the run screen. */
export async function startRun(session: Session, read: ReadRequest): Promise<void> {
  if (isStarting) return;
  isStarting = true;
  await attempt('start the run', () => checkAndStart(session, read));
  isStarting = false;
}

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start' }, words: { flex: 1 } });
