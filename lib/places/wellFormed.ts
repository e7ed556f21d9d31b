/** Drops half an emoji, which a length limit can leave behind and which no URL can carry. */
export const wellFormed = (text: string) =>
  text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, (_, pair = '') => pair);
