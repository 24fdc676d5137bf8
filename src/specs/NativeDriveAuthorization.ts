import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/**
 * Android only. The `code` of a rejection is the name of a Google Play services
 * status, such as "NETWORK_ERROR".
 */
export interface Spec extends TurboModule {
  /** Shows the account picker and, if needed, the consent screen. */
  requestConsent(): Promise<void>;
  /** Shows no screen: rejects with "SIGN_IN_REQUIRED" if consent is needed. */
  getAccessToken(): Promise<string>;
  /** Removes a rejected token from the Google Play services cache. */
  clearAccessToken(accessToken: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeDriveAuthorization');
