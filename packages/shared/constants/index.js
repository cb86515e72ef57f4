export * from './limits.js';
export * from './names.js';
export * from './safety.js';
