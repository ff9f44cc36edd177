import { zodResolver } from '@hookform/resolvers/zod';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { rosNameField } from '@/lib/model/fields';
import { inNamespace } from '@/lib/model/profile';
import { cameraTopics } from '@/lib/robot/camera/cameraMessages';
import { useCameraChoices, useCameraTopic } from '@/store/camera';
import { showOverlay } from '@/store/overlays';
import { useSession } from '@/store/session';
import { size } from '@/theme';

import { useCatalog } from '../profiles/useCatalog';
import { Button } from '../ui/Button';
import { TextField } from '../ui/form/TextField';
import { Dialog } from '../ui/overlays/Dialog';
import { MenuButton } from '../ui/overlays/Menu';

const topicSchema = z.object({ topic: rosNameField });

function TopicDialog({ topic, close }: { topic: string; close(): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(topicSchema),
    defaultValues: { topic },
  });
  const submit = handleSubmit((typed) => {
    useCameraChoices.setState(typed);
    close();
  });
  return (
    <Dialog
      title="Show another camera"
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={close} />
          <Button label="Show" variant="primary" testID="save" onPress={submit} />
        </>
      }
    >
      <TextField
        control={control}
        name="topic"
        label="Image topic"
        kind="code"
        autoFocus
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

/** Changes what is in view, and leaves the profile as it is. */
export function TopicSwitcher(): ReactNode {
  const { profile } = useSession();
  const catalog = useCatalog(profile.id);
  const current = inNamespace(profile, useCameraTopic());
  const ownTopics = cameraTopics(catalog).filter((name) => inNamespace(profile, name) === name);
  const topics = new Set([inNamespace(profile, profile.imageTopic), ...ownTopics, current]);
  const items = [
    ...[...topics].map((topic) => ({
      label: topic,
      icon: Video,
      testID: 'camera-topic-option',
      isSelected: topic === current,
      onPress: () => useCameraChoices.setState({ topic }),
    })),
    {
      label: 'Another topic…',
      icon: Pencil,
      testID: 'camera-topic-other',
      onPress: () => showOverlay((close) => <TopicDialog topic={current} close={close} />),
    },
  ];
  return (
    <MenuButton
      label={current}
      icon={ChevronDown}
      variant="floating"
      testID="camera-topic"
      items={items}
      menuWidth={size.dialog}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, flexDirection: 'row-reverse' } });
