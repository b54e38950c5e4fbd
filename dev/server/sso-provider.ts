// TODO
/** Starts the provider and returns the value for SSO_PROVIDERS. */
export async function startDevSsoProvider(publicUrl: string): Promise<string> {
  void publicUrl;
  return '';
}
