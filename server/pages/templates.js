import { Eta } from 'eta';

/** Every page's templates, named by their path from this folder. Eta escapes what it prints. */
export const templates = new Eta({ views: import.meta.dirname, cache: true });
