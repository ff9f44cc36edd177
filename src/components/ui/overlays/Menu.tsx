import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import type { ViewInstance } from 'react-native';

import { dismissOverlay, showOverlay } from '@/store/overlays';
import { radius, size, space, themedStyles } from '@/theme';

import { Button, type ButtonProps } from '../Button';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Popover } from './Popover';

export interface MenuItem {
  label: string;
  icon?: Glyph;
  testID?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

/** The items that most rows have, less their `onPress`. */
export const EDIT = { label: 'Edit', icon: Pencil, testID: 'action-edit' };
export const DUPLICATE = { label: 'Duplicate', icon: Copy, testID: 'action-duplicate' };
export const DELETE = {
  label: 'Delete',
  icon: Trash,
  testID: 'action-delete',
  isDestructive: true,
};

export function MenuRow({ item }: { item: MenuItem }): ReactNode {
  const styles = useStyles();
  const tone = item.isDestructive ? 'danger' : item.isSelected ? 'primary' : 'plain';
  const choose = (): void => {
    dismissOverlay();
    item.onPress();
  };
  return (
    <Touchable
      testID={item.testID}
      disabled={item.disabled}
      onPress={choose}
      style={[styles.item, item.isSelected && styles.selected]}
    >
      {item.icon && <Icon glyph={item.icon} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {item.label}
      </Text>
    </Touchable>
  );
}

interface MenuProps {
  /** As a function, they are worked out when the menu opens. */
  items: readonly MenuItem[] | (() => readonly MenuItem[]);
  menuWidth?: number;
}

export function MenuButton(props: MenuProps & Omit<ButtonProps, 'onPress' | 'ref'>): ReactNode {
  const { items, menuWidth, ...button } = props;
  const anchor = useRef<ViewInstance>(null);
  const open = (): Promise<void> =>
    showOverlay(() => (
      <Popover anchor={anchor} width={menuWidth}>
        {(typeof items === 'function' ? items() : items).map((item, index) => (
          <MenuRow key={index} item={item} />
        ))}
      </Popover>
    ));
  return <Button ref={anchor} onPress={open} {...button} />;
}

/** The menu at the end of a list row. `subject` is the row's name, for screen readers. */
export function RowMenu({ subject, ...menu }: MenuProps & { subject: string }): ReactNode {
  return (
    <MenuButton
      label={`Actions for ${subject}`}
      icon={EllipsisVertical}
      hidesLabel="always"
      variant="bare"
      testID="row-menu"
      {...menu}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  item: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.selectedFill },
  label: { flex: 1 },
}));
