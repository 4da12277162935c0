import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

function withColour(expo: ExpoConfig, inSkin: typeof withAndroidColors, value: string) {
  return inSkin(expo, (project) => {
    project.modResults = Colors.assignColorValue(project.modResults, { name, value });
    return project;
  });
}

/** Android tints its dialogs, date pickers and text cursor with this colour, or else with teal. */
export function withDialogColours(expo: ExpoConfig, skins: { light: string; dark: string }) {
  const light = withColour(expo, withAndroidColors, skins.light);
  return withAndroidStyles(withColour(light, withAndroidColorsNight, skins.dark), (project) => {
    const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
    project.modResults = Styles.assignStylesValue(project.modResults, item);
    return project;
  });
}
