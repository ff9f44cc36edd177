import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, type RefObject, useRef } from 'react';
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

function MenuRow({ item }: { item: MenuItem }): ReactNode {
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

export function showMenu(
  anchor: RefObject<ViewInstance | null>,
  items: readonly MenuItem[],
  width?: number,
): void {
  void showOverlay(() => (
    <Popover anchor={anchor} width={width}>
      {items.map((item, index) => (
        <MenuRow key={index} item={item} />
      ))}
    </Popover>
  ));
}

interface MenuButtonProps extends Omit<ButtonProps, 'onPress' | 'ref'> {
  items: readonly MenuItem[];
  menuWidth?: number;
}

export function MenuButton({ items, menuWidth, ...rest }: MenuButtonProps): ReactNode {
  const anchor = useRef<ViewInstance>(null);
  return <Button ref={anchor} onPress={() => showMenu(anchor, items, menuWidth)} {...rest} />;
}

/** The menu at the end of a list row. `subject` is the row's name, for screen readers. */
export function RowMenu({
  subject,
  items,
}: {
  subject: string;
  items: readonly MenuItem[];
}): ReactNode {
  return (
    <MenuButton
      label={`Actions for ${subject}`}
      icon={EllipsisVertical}
      hidesLabel="always"
      variant="bare"
      testID="row-menu"
      items={items}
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
