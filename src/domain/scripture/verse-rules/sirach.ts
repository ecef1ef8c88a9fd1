export const SIRACH = ``;
