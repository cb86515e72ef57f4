export const systemHandlers = {
  async getHealth(ctx) {
    await ctx.db.query('SELECT 1');
    return { isDetecting: ctx.detection.isWatchingEveryone() };
  },
  getSettings: ({ config: { mapTileUrl, mapAttribution, sentryDsn } }) => ({
    mapTileUrl,
    mapAttribution,
    sentryDsn,
  }),
};
