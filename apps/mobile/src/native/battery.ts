import notifee from '@notifee/react-native';

/** Android cuts an idle phone's connections, except those of apps that the person has exempted. */
export const battery = {
  restrictsApp: () => notifee.isBatteryOptimizationEnabled(),
  openSettings: () => notifee.openBatteryOptimizationSettings(),
};
