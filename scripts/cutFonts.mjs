import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

/** The characters of a CSS `unicode-range`. */
const charactersOf = (ranges) =>
  [...ranges.matchAll(/U\+(\w+)(?:-(\w+))?/g)]
    .flatMap(([, from, to = from]) => {
      const [first, last] = [parseInt(from, 16), parseInt(to, 16)];
      return Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at));
    })
    .join('');

// A browser draws any other character in the system's font.
const OWN_WORDS = `${charactersOf('U+20-7E, U+A0')}®·–‘’“”→−…`;
const page = await readFile('public/index.html', 'utf8');
const NAMES = charactersOf(page.match(/unicode-range:[^;]+/)[0]);

const CUTS = [
  { file: '400', name: '400Regular', text: OWN_WORDS },
  { file: '400-accents', name: '400Regular', text: NAMES },
  { file: '600', name: '600SemiBold', text: OWN_WORDS },
  { file: '600-accents', name: '600SemiBold', text: NAMES },
  // Titles and the score only.
  { file: '700', name: '700Bold', text: OWN_WORDS }
];

await mkdir('public/fonts', { recursive: true });
for (const { file, name, text } of CUTS) {
  const whole = await readFile(`node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  const cut = await subsetFont(whole, text, {
    targetFormat: 'woff2',
    noHinting: true,
    keepFeatures: ['kern', 'tnum', 'mark']
  });
  await writeFile(`public/fonts/inter-${file}.woff2`, cut);
}
