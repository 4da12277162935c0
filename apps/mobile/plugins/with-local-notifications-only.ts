import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always asks for remote push, which a free Apple account cannot sign. */
export const withLocalNotificationsOnly: ConfigPlugin = (expo) =>
  withEntitlementsPlist(expo, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
