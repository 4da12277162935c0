import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { type ReactNode, useState } from 'react';
import { type Glyph, Icon } from '../content/Icon';
import { ItemCard } from '../content/ItemCard';

interface Props {
  icon: Glyph;
  title: string;
  detail: string;
  /** Opens it, so that no field's error is out of sight. */
  hasError?: boolean;
  children: ReactNode;
}

/** A card that sums up a few fields, and shows them when tapped. */
export function Disclosure({ hasError = false, children, ...summary }: Props) {
  const [open, setOpen] = useState(false);
  if (hasError && !open) setOpen(true);
  return (
    <>
      <ItemCard
        {...summary}
        expanded={open}
        trailing={<Icon icon={open ? CaretUpIcon : CaretDownIcon} size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
