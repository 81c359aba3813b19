const {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} = require('node:fs');
const { basename, dirname, join } = require('node:path');

const TARGET = join(__dirname, '..', 'public', 'pdf');
const STAMP = join(TARGET, 'version.txt');

/** The device's own fonts stand in for the other standard ones. */
const FONTS = ['FoxitSymbol.pfb', 'FoxitDingbats.pfb', 'LICENSE_FOXIT'];

/** Puts what pdf.js loads while it runs into public/, which the web build and the phones' builds both ship. */
module.exports = function copyPdfResources() {
  // Only now: on a fresh clone this file is loaded before anything is installed.
  const source = dirname(require.resolve('pdfjs-dist/package.json'));
  const namesIn = (folder, pattern) => readdirSync(join(source, folder)).filter((name) => pattern.test(name));
  const { version } = require('pdfjs-dist/package.json');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === version) return;
  rmSync(TARGET, { recursive: true, force: true });
  mkdirSync(TARGET, { recursive: true });

  // A classic script, because a phone's web view starts no module worker from a page that is a local file.
  require('esbuild').buildSync({
    entryPoints: [join(source, 'legacy/build/pdf.worker.mjs')],
    outfile: join(TARGET, 'worker.js'),
    format: 'iife',
    target: 'safari16.4',
    minify: true,
    define: { 'import.meta.url': 'self.location.href' },
    logLevel: 'error',
  });
  for (const name of FONTS) cpSync(join(source, 'standard_fonts', name), join(TARGET, name));
  for (const name of namesIn('wasm', /^(jbig2|openjpeg)\.wasm$|^LICENSE_(JBIG2|OPENJPEG)$/))
    cpSync(join(source, 'wasm', name), join(TARGET, name));

  // One file in place of 168, since the service worker fetches each by itself.
  const characterMaps = namesIn('cmaps', /\.bcmap$/).map((name) => [
    basename(name, '.bcmap'),
    readFileSync(join(source, 'cmaps', name), 'base64'),
  ]);
  writeFileSync(join(TARGET, 'character-maps.json'), JSON.stringify(Object.fromEntries(characterMaps)));
  writeFileSync(STAMP, version);
};
