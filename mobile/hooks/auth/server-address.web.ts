export async function loadServerAddress(): Promise<string | null> {
  return location.origin;
}
