import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { server } from '../outside';
import { phoneState, systemSheet } from './state';

/** `texts` were opened for sending, and `dialog` and `picker` are what the system is showing. */
export const system = phoneState(() => ({
  clipboard: '',
  texts: [],
  canText: true,
  /** Whether the app was built with a key for Google's maps. */
  hasMapKey: false,
  cancelsTexts: false,
  dialog: null,
  picker: null,
  /** Android's Back found nothing to close, and left the app. */
  leftApp: false,
  openedSettings: false,
  endingApp: false,
}));

const stateListeners = new Set();

export const AppState = {
  currentState: 'active',
  addEventListener(event, listener) {
    if (event === 'change') stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  },
};

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}

export function forgetAppState() {
  stateListeners.clear();
  AppState.currentState = 'active';
}

export function showDialog(title, message, buttons = [{ text: 'OK' }], options = {}) {
  system.dialog = { title, message, buttons, options };
}

const dialogPicker = (action) => ({
  open: (options) =>
    new Promise((resolve) => {
      const choose = (date) => resolve({ action, timestamp: date.getTime(), utcOffset: 0 });
      system.picker = { ...options, choose };
    }),
});

export const systemTurboModules = {
  RNCDatePicker: dialogPicker('dateSetAction'),
  RNCTimePicker: dialogPicker('timeSetAction'),
  RNCMaterialDatePicker: dialogPicker('dateSetAction'),
  RNCMaterialTimePicker: dialogPicker('timeSetAction'),
  DeviceEventManager: { invokeDefaultBackPressHandler: () => void (system.leftApp = true) },
};

const showComposer = systemSheet('SMS sending in progress, await the old request');

export const systemExpoModules = {
  ExpoCrypto: { randomUUID },
  ExpoClipboard: { setStringAsync: async (text) => Boolean((system.clipboard = text)) },
  ExpoSMS: {
    isAvailableAsync: async () => system.canText,
    async sendSMSAsync([number], message) {
      if (!system.canText) throw new Error('No messaging application available');
      await showComposer(Platform.OS === 'ios');
      system.texts.push({ number, message });
      if (Platform.OS === 'android') return { result: 'unknown' };
      return { result: system.cancelsTexts ? 'cancelled' : 'sent' };
    },
  },
  ExponentConstants: {
    executionEnvironment: 'bare',
    manifest: {
      scheme: 'tandemlogbook',
      version: '0.1.0',
      extra: {
        serverUrl: server.url,
        get hasAndroidMapKey() {
          return system.hasMapKey;
        },
      },
    },
  },
};
