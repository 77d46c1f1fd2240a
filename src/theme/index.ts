export * from './chapterAppearance';
export * from './colors';
export * from './icons';
export * from './layout';
export * from './radii';
export * from './sizes';
export * from './spacing';
export * from './typography';
