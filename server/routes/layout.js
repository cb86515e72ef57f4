export const layoutHandlers = {};
