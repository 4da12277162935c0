import type { Statistics } from '@tandem/core/api/statistics';
import { formatDate } from '@tandem/core/dates';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColours } from '@/theme/look/skin';
import { Text } from '@/theme/content/Text';

const HEIGHT = 132;
/** So that a small month is told from an empty one. */
const LEAST_HEIGHT = 3;
/** In per cent of the chart's width, for a period of one month. */
const WIDEST_BAR = 16;

interface Props {
  months: Statistics['months'];
  periodName: string;
  previousName: string;
}

function Key({ name, colour }: { name: string; colour: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
      <Text variant="detail">{name}</Text>
    </View>
  );
}

/** Each month's bar stands to the right of the one that it is compared with. */
export function RevenueBars({ months, periodName, previousName }: Props) {
  const { 'accent-text': accent, edge, line } = useColours();
  const top = Math.max(
    ...months.flatMap((each) => [each.revenue, each.previousRevenue]).map(Number),
  );
  const slot = 100 / months.length;
  const width = Math.min(WIDEST_BAR, slot * 0.36);
  const gap = width / 16;

  const bar = (revenue: string, left: number, fill: string) => {
    if (Number(revenue) === 0) return null;
    const height = Math.max(LEAST_HEIGHT, (Number(revenue) / top) * HEIGHT);
    const place = { x: `${left}%`, y: HEIGHT - height, width: `${width}%`, height };
    return <Rect key={left} {...place} rx={2} fill={fill} />;
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Revenue by month in ${periodName}, beside ${previousName}`}
      className="gap-2"
    >
      <View className="flex-row flex-wrap gap-x-4">
        <Key name={previousName} colour={edge} />
        <Key name={periodName} colour={accent} />
      </View>
      <Svg width="100%" height={HEIGHT + 1}>
        <Rect x={0} y={HEIGHT} width="100%" height={1} fill={line} />
        {months.flatMap(({ revenue, previousRevenue }, index) => {
          const middle = (index + 0.5) * slot;
          return [
            bar(previousRevenue, middle - gap - width, edge),
            bar(revenue, middle + gap, accent),
          ];
        })}
      </Svg>
      {months.length > 1 && (
        <View className="flex-row">
          {months.map(({ month }) => (
            <Text key={month} variant="detail" className="flex-1 text-center">
              {formatDate(month, 'monthName').charAt(0)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
