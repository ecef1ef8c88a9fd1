export type LiturgicalColour = 'white' | 'green' | 'violet' | 'red' | 'rose';
