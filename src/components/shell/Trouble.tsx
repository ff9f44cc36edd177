import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentProps, Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { logError } from '@/lib/base/diagnostics';
import { errorWords } from '@/lib/base/text';
import { dismissOverlay } from '@/store/overlays';
import { reportUncaught } from '@/store/uncaught';
import { size } from '@/theme';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for the whole app, and leaves the top clear for Stop. */
export function Trouble(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactNode {
  return (
    <SafeAreaView testID="trouble" style={styles.page}>
      <EmptyState icon={TriangleAlert} {...props} />
    </SafeAreaView>
  );
}

/** A screen that throws takes neither the link, the run nor Stop with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { fault: string | null }> {
  override state = { fault: null };

  static getDerivedStateFromError(error: unknown): { fault: string } {
    return { fault: errorWords(error) };
  }

  override componentDidCatch(error: unknown): void {
    logError('app', 'draw a screen', error);
    dismissOverlay();
  }

  override render(): ReactNode {
    if (this.state.fault === null) return this.props.children;
    return (
      <Trouble
        title="This screen ran into a fault"
        hint={`A goal or mission carries on, and Stop still works. ${this.state.fault}`}
      >
        <Button
          label="Try again"
          variant="primary"
          onPress={() => this.setState({ fault: null })}
        />
      </Trouble>
    );
  }
}

/** For what is drawn outside the screens. React ends a release build where no boundary catches. */
export class Contained extends Component<
  { children: ReactNode; fallback?: ReactNode },
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportUncaught(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}

const styles = StyleSheet.create({ page: { flex: 1, paddingTop: size.bar } });
