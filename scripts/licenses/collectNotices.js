const { readFileSync } = require('node:fs');
const path = require('node:path');

const { scanDependencies } = require('@callstack/licenses');

const { unwrapText } = require('./unwrapText');
const { dependencies } = require('../../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
/** Matches a module path up to the end of its innermost package's name. */
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

/** Development dependencies from which `npm run build:catalog` derives assets/data/. */
const DATA_PACKAGE_NAMES = ['astronomia', 'astronomy-engine', 'd3-celestial', 'world-atlas'];

/** Copyright lines of the MIT-licensed packages that publish no licence file. */
const COPYRIGHTS_BY_REPOSITORY_URL = {
  'https://github.com/callstack/react-native-slider': '2019 callstack',
  'https://github.com/cosinekitty/astronomy': '2019-2023 Don Cross',
  'https://github.com/react/metro': 'Meta Platforms, Inc. and affiliates.',
  'https://github.com/react/react-native': 'Meta Platforms, Inc. and affiliates.',
};

function readText(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function formatMitLicense(copyright) {
  const terms = readText('scripts/licenses/mit-terms.txt');
  return `MIT License\n\nCopyright (c) ${copyright}\n\n${terms}`;
}

/** Returns the notices of Inter, Ionicons and Skia, which other npm packages embed. */
function listEmbeddedNotices() {
  return [
    {
      name: 'Inter',
      license: 'OFL-1.1',
      text: readText('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
    },
    {
      name: 'Ionicons',
      license: 'MIT',
      text: formatMitLicense('2015-present Ionic (http://ionic.io/)'),
    },
    {
      name: 'Skia',
      license: 'BSD-3-Clause',
      text: readText('node_modules/canvaskit-wasm/LICENSE'),
    },
  ];
}

/**
 * Returns "<name>@<version>" of each package with a module in `bundles`, of each direct dependency
 * (some contain only native code), and of DATA_PACKAGE_NAMES.
 */
function listPackageIds(bundles) {
  const packageNames = [...Object.keys(dependencies), ...DATA_PACKAGE_NAMES];
  const directories = new Set(packageNames.map((name) => `/node_modules/${name}`));
  for (const source of bundles.flatMap(({ sources }) => sources)) {
    const match = source.match(PACKAGE_DIRECTORY_PATTERN);
    if (match) directories.add(match[0]);
  }
  return [...directories].sort().map((directory) => {
    const { name, version } = JSON.parse(readText(`${directory}/package.json`));
    return `${name}@${version}`;
  });
}

function createNotice({ name, type, content, url }) {
  if (content) return { name, license: type, text: content };
  const copyright = COPYRIGHTS_BY_REPOSITORY_URL[url];
  if (type !== 'MIT' || !copyright) {
    throw new Error(
      `${name} (${type}) has no licence file; add ${url} to COPYRIGHTS_BY_REPOSITORY_URL if it is MIT`
    );
  }
  return { name, license: type, text: formatMitLicense(copyright) };
}

/**
 * Returns one `{ name, license, text }` for each open-source work in the app, sorted by `name`.
 * `license` is an SPDX expression.
 *
 * @param bundles the result of `readBundles`
 */
function collectNotices(bundles) {
  const packagesById = scanDependencies(
    path.join(ROOT_DIRECTORY, 'package.json'),
    ({ isRoot }) => ({
      includeTransitiveDependencies: true,
      includeDevDependencies: isRoot,
    })
  );
  const packageNotices = listPackageIds(bundles).map((id) => {
    if (!packagesById[id]) throw new Error(`${id} is bundled, but no package depends on it`);
    return createNotice(packagesById[id]);
  });

  const noticesByName = new Map();
  for (const notice of [...packageNotices, ...listEmbeddedNotices()]) {
    noticesByName.set(notice.name, { ...notice, text: unwrapText(notice.text) });
  }
  const { compare } = new Intl.Collator('en', { ignorePunctuation: true });
  return [...noticesByName.values()].sort((first, second) => compare(first.name, second.name));
}

module.exports = { collectNotices };
