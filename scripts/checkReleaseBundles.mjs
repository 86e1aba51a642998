// Reads the source maps of `expo export --source-maps` and fails if a bundle ships other code
// than the app's.
import { readdirSync, readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench)\/|node_modules\/(maplibre-gl|react-native-web)\//;

for (const platform of ['android', 'ios']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8'));

  if (!sources.includes('/src/App.js')) {
    throw new Error(`${sourceMapName} does not list /src/App.js; its path format has changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
