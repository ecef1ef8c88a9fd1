export const utcOffsetMinutes = (epochMs: number) => -new Date(epochMs).getTimezoneOffset();
