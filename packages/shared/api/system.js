import { z } from 'zod';

export const systemRoutes = {
  getHealth: { method: 'GET', path: '/health', reply: z.object({ isDetecting: z.boolean() }) },
  getSettings: {
    method: 'GET',
    path: '/settings',
    reply: z.object({
      mapTileUrl: z.string().nullable(),
      mapAttribution: z.string().nullable(),
      sentryDsn: z.string().nullable(),
    }),
  },
};
