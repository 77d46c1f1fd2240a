const { readdirSync } = require('node:fs');
const path = require('node:path');

/** For each directory of `src`, the other directories of `src` that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  database: ['services', 'domain'],
  store: ['services', 'domain'],
  native: ['database', 'services', 'domain'],
  theme: [],
  types: ['domain'],
  hooks: ['store', 'theme', 'types', 'domain'],
  components: ['theme', 'hooks', 'domain'],
  screens: ['components', 'store', 'theme', 'hooks', 'types', 'domain'],
  navigation: ['screens', 'components', 'theme', 'hooks', 'types'],
};

/** Lowest first. A tier may import only itself and the tiers before it. */
const COMPONENT_TIERS = ['atoms', 'molecules', 'charts', 'organisms', 'templates'];

const SOURCE_FILES = '**/!(*.test).{ts,tsx}';

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}/${SOURCE_FILES}`,
  from: 'src',
  except: [layer, ...allowedLayers],
}));

const tierZones = COMPONENT_TIERS.map((tier, index) => ({
  target: `src/components/${tier}`,
  from: 'src/components',
  except: COMPONENT_TIERS.slice(0, index + 1),
}));

const screenZones = readdirSync(path.join(__dirname, '../../src/screens')).map(screen => ({
  target: `src/screens/${screen}`,
  from: 'src/screens',
  except: [screen],
}));

exports.importZones = [
  ...layerZones,
  ...tierZones,
  ...screenZones,
  {
    target: ['src/components', 'src/hooks/*.{ts,tsx}'],
    from: ['src/hooks/connected', 'src/store'],
  },
  { target: `src/!(native)/${SOURCE_FILES}`, from: 'content' },
  {
    target: ['index.js', 'App.tsx', 'content', `src/${SOURCE_FILES}`],
    from: ['dev', 'test', 'scripts'],
  },
  { target: ['App.tsx', 'dev', 'test'], from: 'src/native' },
];
