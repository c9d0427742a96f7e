// Renders every template on the Hermes VM, from a release Metro bundle, and compares with Node.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { TEMPLATE_IDS } from '../../src/cv/templates';
import { renderPdf } from '../../src/pdf/renderPdf';
import { runCommand } from './cli';
import type { HermesInput } from './hermesEntry';
import { readSampleCv } from './sampleCvs';

const BUNDLE_PATH = 'build/hermes/pdf.js';
/** The builds in hermes-engine-cli. Apple silicon runs the macOS build through Rosetta. */
const HERMES_DIRECTORIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

function getHermesPath(): string {
  const platform = `${process.platform}-${process.arch}`;
  const directory = HERMES_DIRECTORIES[platform];
  if (!directory) {
    throw new Error(
      `Hermes runs here on ${Object.keys(HERMES_DIRECTORIES).join(', ')}, not on ${platform}`,
    );
  }
  return path.join('node_modules/hermes-engine-cli', directory, 'hermes');
}

function buildBundle(input: HermesInput): void {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  const options = ['--platform=android', '--dev=false', '--entry-file=scripts/pdf/hermesEntry.ts'];
  execFileSync('react-native', ['bundle', ...options, `--bundle-output=${BUNDLE_PATH}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const bundle = readFileSync(BUNDLE_PATH, 'utf8');
  writeFileSync(BUNDLE_PATH, `var hermesInput = ${JSON.stringify(input)};\n${bundle}`);
}

runCommand(async () => {
  const hermesPath = getHermesPath();
  const turkishCv = readSampleCv('one-page-tr');
  const decomposedCv = { ...turkishCv, fullName: `${turkishCv.fullName.normalize('NFD')} 🚀` };
  const cvs = [decomposedCv, readSampleCv('limits-en')].flatMap(cv =>
    TEMPLATE_IDS.map(templateId => ({ ...cv, templateId })),
  );
  const photo = await sharp({ create: { width: 60, height: 60, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  buildBundle({ cvs, photoBase64: photo.toString('base64') });
  const output = execFileSync(hermesPath, ['-w', BUNDLE_PATH], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const lines = output.split('\n');
  for (const [index, cv] of cvs.entries()) {
    const { bytes } = await renderPdf(cv, photo);
    if (lines[index] !== Buffer.from(bytes).toString('base64')) {
      const start = lines.slice(index).join(' ').slice(0, 300);
      throw new Error(
        `"${cv.title}" in ${cv.templateId} differs on Hermes, which printed: ${start}`,
      );
    }
  }
  console.log(`${cvs.length} PDFs have the same bytes on Hermes and on Node`);
});
