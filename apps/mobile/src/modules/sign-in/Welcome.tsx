import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { mark } from '@/theme/look/mark';
import { useColours } from '@/theme/look/skin';
import { Text } from '@/theme/content/Text';

const FAR_RIDGE = 'M0 122 44 92l30 18 52-44 46 40 30-16 58 34 48-30 52 26v40H0Z';
const NEAR_RIDGE = 'M0 146l62-22 54 16 62-20 70 24 54-16 58 14v18H0Z';

/** The picture and the promise at the top of Sign-in. */
export function Welcome() {
  const colours = useColours();
  return (
    <View className="overflow-hidden rounded-lead bg-lead">
      <View aria-hidden className="aspect-[9/4]">
        <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMax slice">
          <Path d={FAR_RIDGE} fill={colours['lead-inset']} />
          <Path d={NEAR_RIDGE} fill={colours.lead} />
          <G transform="translate(226 8) rotate(9) scale(0.95)">
            <Path d={mark.wing} fill={colours['lead-label']} />
            <Path d={mark.lines} stroke={colours['on-lead']} strokeWidth={mark.lineWidth / 2} />
            <Path
              d={mark.crew}
              fill="none"
              stroke={colours['on-lead']}
              strokeWidth={mark.crewWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      </View>
      <View className="gap-1 px-4 pb-5">
        <Text variant="label" colour="lead-label">
          Tandem Logbook
        </Text>
        <Text variant="heading" colour="on-lead">
          Your flights, licences and invoices in one place
        </Text>
      </View>
    </View>
  );
}
