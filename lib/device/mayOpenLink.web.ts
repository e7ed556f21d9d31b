/** A browser opens a tab only for a few seconds after a tap, and blocks it silently later. */
export const mayOpenLink = () => navigator.userActivation?.isActive ?? true;
