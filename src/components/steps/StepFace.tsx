import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import { StepMark, type StepMarkProps } from './StepMark';
import { Text } from '../ui/Text';

interface Props extends StepMarkProps {
  title: string;
  /** One of a waypoint's steps, on a row of its own. */
  isNested: boolean;
  /** The words under the title. */
  children?: ReactNode;
}

/** What leads a row in the editor, a run and its summary. The marks of the steps folded into it follow. */
export function StepFace({ title, isNested, children, ...mark }: Props): ReactNode {
  return (
    <View style={[styles.face, isNested && styles.nested]}>
      <StepMark {...mark} />
      <View style={styles.words}>
        <Text
          variant={mark.type === 'waypoint' ? 'strong' : 'body'}
          tone={mark.result?.state === 'pending' ? 'faint' : 'plain'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  nested: { paddingLeft: size.icon },
  words: { flex: 1 },
});
