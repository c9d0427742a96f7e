import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { splitParagraphs } from '../src/screens/licences/paragraphs';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/licences/libraries.json');

/** Dependencies of the app's libraries that run only in the build tools, in Node or in a browser. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(babel-plugin-.*|commander|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(react-devtools-core|react-refresh|sf-symbols-typescript|tinyglobby|ws|yargs)$/,
  /^(@egjs\/hammerjs|follow-redirects|form-data|https-proxy-agent|idb)$/,
  /^(@jest\/schemas|find-up|loose-envify|picocolors|plist|type-fest)$/,
];

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Not `require.resolve`: many packages do not export their package.json. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  if (directory === ROOT_DIRECTORY) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

/** Maps the name of each direct and transitive dependency that ships to its directory. */
function collectPackages(directory: string, packages = new Map<string, string>()) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (!packages.has(name) && !UNSHIPPED_PACKAGE_PATTERNS.some(pattern => pattern.test(name))) {
      const packageDirectory = findPackageDirectory(name, directory);
      packages.set(name, packageDirectory);
      collectPackages(packageDirectory, packages);
    }
  }
  return packages;
}

/** The standard terms, which are the same in every MIT licence. */
function readMitTerms(): string {
  const text = readLicenceText(findPackageDirectory('react', ROOT_DIRECTORY));
  return text.slice(text.indexOf('Permission is hereby granted'));
}

/** A package that publishes no licence file gets the terms that its manifest states. */
function readLicenceText(directory: string): string {
  const texts = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length > 0) {
    return texts.join('\n\n');
  }
  const { license, author } = readManifest(directory);
  const authorName = typeof author === 'string' ? author : author?.name;
  const copyright = authorName ? `Copyright (c) ${authorName}` : '';
  return [`${license} License`, copyright, license === 'MIT' ? readMitTerms() : ''].join('\n\n');
}

/** Most paragraphs recur in dozens of licences, so each is stored once and referred to by index. */
const paragraphs: string[] = [];

function addParagraph(paragraph: string): number {
  const index = paragraphs.indexOf(paragraph);
  return index === -1 ? paragraphs.push(paragraph) - 1 : index;
}

const libraries = [...collectPackages(ROOT_DIRECTORY)]
  .sort(([left], [right]) => (left < right ? -1 : 1))
  .map(([name, directory]) => {
    const { license } = readManifest(directory);
    if (license === undefined) {
      throw new Error(`Package ${name} has no "license" field`);
    }
    return {
      name,
      licenceId: license,
      paragraphIndexes: splitParagraphs(readLicenceText(directory)).map(addParagraph),
    };
  });

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ libraries, paragraphs })}\n`);
console.log(`Wrote ${libraries.length} libraries to ${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}`);
