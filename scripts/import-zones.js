const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'features', 'components', 'stores', 'storage', 'services', 'domain'];
const FEATURES = readdirSync(path.join(__dirname, '../src/features'));

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

/** Zones for `import/no-restricted-paths`: files in `target` must not import from `from`. */
const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: './src/ui', from: toSourcePaths(LAYERS) },
  { target: toSourcePaths(['stores', 'storage', 'domain']), from: './src/ui' },
  {
    target: toSourcePaths(LAYERS.filter((layer) => layer !== 'services')),
    from: './src/services/native',
  },
  { target: ['./src', './index.ts'], from: ['./dev', './tests', './e2e', './benchmarks'] },
];

module.exports = { IMPORT_ZONES };
