import type { Phone } from '../ports/phone';

/** Without a server a closed page cannot ring, and no page can keep its storage behind a lock. */
export const phone: Phone | null = null;
