import { nanoid } from 'nanoid/non-secure';

/** A form takes its record's id when it opens, so that saving twice writes one row. */
export const newId = () => nanoid(16);
