export const mayOpenLink = () => true;
