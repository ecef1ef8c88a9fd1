import type { Href } from 'expo-router';

import type { Book } from '../../domain/scripture/books';

export const bookRoute = ({ slug }: Book): Href => `/bible/${slug}`;
