// The rules count in epoch milliseconds. The database and the API take Dates.

export const toDate = ms => (ms == null ? null : new Date(ms));

export const currentDate = ctx => new Date(ctx.clock.now());
