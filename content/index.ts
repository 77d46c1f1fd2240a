import type { ContentSource } from '../src/services/contentSource';
import manifest from './manifest.json';

export const bundledContent: ContentSource = {
  version: manifest.version,
  loadChapters: async () => (await import('./allChapters')).allChapters,
};
