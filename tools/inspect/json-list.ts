export const jsonList = (column: string) => JSON.parse(column) as string[];
