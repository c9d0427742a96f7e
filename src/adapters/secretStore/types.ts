/** One string in the platform keychain. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}
