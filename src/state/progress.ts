import { readRecentPrayer } from '../data/analytics/recent-prayer';
import { listTitles, readGarden } from '../data/progress/garden';
import { readGrowth } from '../data/progress/growth';
import type { Plant, PlantTitles } from '../domain/progress/garden';
import { api, fromContent, fromUser } from './api';

export const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    growth: build.query({ queryFn: fromUser(readGrowth), providesTags: ['Activity', 'Habits'] }),
    garden: build.query({
      queryFn: fromUser(readGarden),
      providesTags: ['Bible', 'Novenas', 'Plans'],
    }),
    recentPrayer: build.query({ queryFn: fromUser(readRecentPrayer), providesTags: ['Activity'] }),
    plantTitles: build.query({ queryFn: fromContent(listTitles) }),
  }),
});

export const { useGrowthQuery, useGardenQuery, useRecentPrayerQuery } = progressApi;

/** Apart from the garden's own query, so that the plants never wait for the content. */
export function usePlantTitles(plants: readonly Plant[]): PlantTitles {
  const ifAny = (kind: Plant['kind']) => ({ skip: !plants.some((plant) => plant.kind === kind) });
  return {
    novena: progressApi.usePlantTitlesQuery('novenas', ifAny('novena')).data,
    plan: progressApi.usePlantTitlesQuery('readingPlan', ifAny('plan')).data,
  };
}
