import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { type Glyph, Icon, IconSquare } from './Icon';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';
import type { Tone } from '../look/tones';
import type { PressHandler } from '../controls/use-press';
import { useRoom } from '../layout/use-room';

interface Props {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  iconTone?: Tone;
  amount?: string;
  pill?: PillProps | null;
  /** Stands in for the chevron. It may be a button only when the card has no `onPress`. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  accessibilityLabel?: string;
  expanded?: boolean;
}

/** One entry of a list. */
export function ItemCard({ title, detail, icon, amount, pill, trailing, ...props }: Props) {
  const hasFigures = Boolean(amount ?? pill);
  const { cramped } = useRoom();
  const square = icon && !cramped && <IconSquare icon={icon} tone={props.iconTone} />;
  return (
    <Card
      bare
      className="min-h-16 flex-row items-center gap-3 p-3"
      onPress={props.onPress}
      accessibilityLabel={props.accessibilityLabel}
      expanded={props.expanded}
    >
      {square}
      <View className={square ? 'flex-1' : 'flex-1 pl-1'}>
        <Text variant="strong" numberOfLines={cramped ? 6 : 3}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {hasFigures && (
        <View className="max-w-[45%] items-end gap-0.5">
          {amount ? <Text variant="strong">{amount}</Text> : null}
          {pill && <Pill {...pill} />}
        </View>
      )}
      {trailing ?? (props.onPress && !hasFigures && <Icon icon={CaretRightIcon} colour="muted" />)}
    </Card>
  );
}
