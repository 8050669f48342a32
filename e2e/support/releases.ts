import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { writeWorker } from '../../scripts/writeWorker.mjs';

export const SCRIPT = /\/_expo\/static\/js\/web\/[\w-]+\.js/;

/** The release after dist/: its title begins with "New", and its script has another name. */
export async function makeNextRelease() {
  const folder = mkdtempSync(join(tmpdir(), 'score-predictor-release-'));
  cpSync('dist', folder, { recursive: true });
  const page = readFileSync('dist/index.html', 'utf8');
  const [script] = page.match(SCRIPT);
  const renamed = script.replace('.js', '-next.js');
  renameSync(folder + script, folder + renamed);
  writeFileSync(
    `${folder}/index.html`,
    page.replace(script, renamed).replace('<title>', '<title>New ')
  );
  await writeWorker(folder);
  return folder;
}

/** Answers with a build's files, and with its index.html for any that it lacks. */
export function filesOf(folder) {
  const files = sirv(folder, { dev: true });
  return (request, response) =>
    files(request, response, () =>
      response
        .writeHead(200, { 'content-type': 'text/html' })
        .end(readFileSync(`${folder}/index.html`))
    );
}

/** A host that answers with dist/ until its `answer` is replaced. */
export async function startChangingHost() {
  const server = createServer((request, response) => host.answer(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = {
    answer: filesOf('dist'),
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections()
  };
  return host;
}
