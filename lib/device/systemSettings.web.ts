/** A page cannot open the browser's settings, so it says where they are. */
export async function openSystemSettings(): Promise<void> {
  window.alert('Allow location for this site from the icon beside the address bar, then try again.');
}
