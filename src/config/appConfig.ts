/** What differs between deployments. An entry point hands it in. */
export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}
