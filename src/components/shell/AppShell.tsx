import { QueryClientProvider } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePreferences } from '@/store/preferences';
import { useUnfinishedRunId } from '@/store/run';
import { useIsArmed } from '@/store/schedules';
import { useIsConnected, useOptionalSession } from '@/store/session';
import { noteUse } from '@/store/standby';
import { queryClient } from '@/store/stored';
import { SchemeContext, themedStyles } from '@/theme';

import { OverlayHost } from './OverlayHost';
import { PlainStop } from './PlainStop';
import { SafetyLayer } from './SafetyLayer';
import { StartUpGate } from './StartUpGate';
import { StopLayer } from './StopLayer';
import { ToastHost } from './ToastHost';
import { Contained, CrashBoundary } from './Trouble';
import { RunAlerts } from '../run/RunAlerts';
import { WhileArmed } from '../schedule/WhileArmed';
import { SecondTapCover } from '../ui/secondTap';

function KeepAwake(): ReactNode {
  // Plain http has no wake lock to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A locked screen would put Stop out of reach, and end a run's wait for the link or its time. */
function AwakeWhileInUse(): ReactNode {
  const isConnected = useIsConnected();
  const hasRun = useUnfinishedRunId() !== null;
  const isArmed = useIsArmed();
  return (
    <>
      {(isConnected || hasRun || isArmed) && <KeepAwake />}
      {isArmed && <WhileArmed />}
    </>
  );
}

function Layers({ children }: { children: ReactNode }): ReactNode {
  const session = useOptionalSession();
  return (
    <GestureHandlerRootView style={useStyles().page} onStartShouldSetResponderCapture={noteUse}>
      <StatusBar hidden />
      <StartUpGate>
        <CrashBoundary>
          <OverlayHost>{children}</OverlayHost>
        </CrashBoundary>
        <Contained>
          <ToastHost />
        </Contained>
        <Contained>
          <SafetyLayer />
        </Contained>
        <SecondTapCover />
        <Contained fallback={<PlainStop />}>
          <StopLayer />
        </Contained>
        {session && (
          <Contained>
            <AwakeWhileInUse />
          </Contained>
        )}
        {session && (
          <Contained>
            <RunAlerts />
          </Contained>
        )}
      </StartUpGate>
    </GestureHandlerRootView>
  );
}

export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const scheme = usePreferences((preferences) => preferences.scheme);
  return (
    <SchemeContext value={scheme}>
      <QueryClientProvider client={queryClient}>
        <Contained fallback={<PlainStop />}>
          <Layers>{children}</Layers>
        </Contained>
      </QueryClientProvider>
    </SchemeContext>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
