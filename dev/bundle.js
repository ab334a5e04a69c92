/** Builds both release bundles, rejects development code in them, and compiles them to bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const HOST = `${process.platform}-${process.arch}`;
const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile');
const ENTRY_FILE = path.join(MOBILE_DIRECTORY, 'index.js');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/bundle');

const require = createRequire(ENTRY_FILE);

const getPackageDirectory = (name) => path.dirname(require.resolve(`${name}/package.json`));

const formatFileSize = (file) => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: MOBILE_DIRECTORY, stdio: 'inherit' });

const buildBundle = (platform) => {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    '--dev=false',
    // Gradle and Xcode also give hermesc unminified input.
    '--minify=false',
  ]);
  return { bundleFile, sourceMapFile };
};

const assertNoDevelopmentModules = (sourceMapFile) => {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  // The filter below matches nothing unless the source map holds absolute paths.
  if (!sources.includes(ENTRY_FILE)) {
    throw new Error(`${sourceMapFile} does not list the entry file ${ENTRY_FILE}`);
  }
  const developmentModules = sources
    .map((source) => path.relative(REPOSITORY_ROOT, source))
    .filter((file) => DEVELOPMENT_DIRECTORIES.includes(file.split(path.sep)[0]));
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapFile} lists development modules: ${developmentModules.join(', ')}`);
  }
};

const compileBytecode = (bundleFile) => {
  const hermesc = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_BY_HOST[HOST],
  );
  const bytecodeFile = `${bundleFile}.hbc`;
  // -w suppresses warnings about globals that React Native defines at run time.
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return bytecodeFile;
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const { bundleFile, sourceMapFile } = buildBundle(platform);
  assertNoDevelopmentModules(sourceMapFile);
  if (HOST in HERMESC_BY_HOST) {
    console.log(`${platform}: ${formatFileSize(compileBytecode(bundleFile))} of Hermes bytecode`);
  } else {
    console.warn(`${platform}: bundled but not compiled; hermes-compiler has no ${HOST} binary`);
  }
}
