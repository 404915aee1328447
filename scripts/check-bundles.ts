/** Builds both release bundles into build/bundles and checks their modules and bytecode size. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_MEGABYTES = 6.5;
const DEV_ONLY_DIRECTORIES = ['dev', 'test', 'e2e'];
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

const projectRoot = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectRoot, 'build/bundles');
const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler')),
  `hermesc/${HERMESC_DIRECTORY}/hermesc`,
);

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // Xcode and Gradle also leave minification to Hermes.
    '--minify': 'false',
    '--max-workers': '2',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync('npx', ['react-native', 'bundle', ...Object.entries(options).flat()], {
    cwd: projectRoot,
    // These bundles are never run, so a reserved domain will do.
    env: {...process.env, API_URL: 'https://api.fivefold.invalid'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listDevOnlyModules(bundlePath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources
    .map(source => path.relative(projectRoot, source))
    .filter(source => DEV_ONLY_DIRECTORIES.some(directory => source.startsWith(`${directory}/`)));
}

/** Returns the size of the bytecode in megabytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], {stdio: 'inherit'});
  return statSync(bytecodePath).size / 1_000_000;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

mkdirSync(outputDirectory, {recursive: true});

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);

  for (const modulePath of listDevOnlyModules(bundlePath)) {
    reportFailure(`${platform}: the release bundle contains ${modulePath}`);
  }

  const megabytes = compileBytecode(bundlePath);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`${platform}: the bytecode exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}
