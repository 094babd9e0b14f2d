import Constants from 'expo-constants';
import { Platform } from 'react-native';

const extra = (Constants.expoConfig?.extra ?? {}) as {
  apiUrl?: string;
  reportEmail?: string;
  modelProvider?: string;
  preview?: boolean;
};

const phoneApiUrl = __DEV__ || extra.apiUrl?.startsWith('https://') ? extra.apiUrl : undefined;

/** The web build is served by its API. On a phone, only development may use plain http. */
export const API_URL: string = Platform.OS === 'web' ? '' : (phoneApiUrl ?? '');
export const APP_VERSION: string = Constants.expoConfig?.version ?? '';
export const REPORT_EMAIL: string | undefined = extra.reportEmail;
/** The third party whose model grades, if one does. */
export const MODEL_PROVIDER: string | undefined = extra.modelProvider;
/** Never true in a store build, whatever its settings were. */
export const IS_PHONE_PREVIEW: boolean = __DEV__ && extra.preview === true;
