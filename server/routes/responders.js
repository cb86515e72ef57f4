export const responderHandlers = {};
