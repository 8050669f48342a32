import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// A browser draws any other character in the system's font.
const OWN_WORDS = `${range(0x20, 0x7e)}®·–‘’“”→`;
const LABELS = OWN_WORDS + range(0xa0, 0x17f);

const CUTS = [
  { weight: 400, name: '400Regular', text: LABELS },
  { weight: 600, name: '600SemiBold', text: LABELS },
  // Titles and the score only.
  { weight: 700, name: '700Bold', text: OWN_WORDS }
];

await mkdir('public/fonts', { recursive: true });
for (const { weight, name, text } of CUTS) {
  const whole = await readFile(`node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  const cut = await subsetFont(whole, text, {
    targetFormat: 'woff2',
    noHinting: true,
    keepFeatures: ['kern', 'tnum', 'mark']
  });
  await writeFile(`public/fonts/inter-${weight}.woff2`, cut);
}
