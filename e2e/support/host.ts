import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';

/**
 * Serves a copy of a build as the fussiest static hosts do, all at once: without node_modules,
 * without names that begin with "_" unless there is a .nojekyll, with index.html redirected to its
 * folder, and with 404.html for an unknown path.
 */
export async function startHost(build, base = '') {
  const root = mkdtempSync(join(tmpdir(), 'score-predictor-host-'));
  const folder = join(root, base);
  const dropped = existsSync(join(build, '.nojekyll')) ? /node_modules/ : /node_modules|\/_/;
  cpSync(build, folder, { recursive: true, filter: (path) => !dropped.test(path) });
  const files = sirv(root, { dev: true });
  const server = createServer((request, response) => {
    if (request.url.startsWith(`${base}/index.html`))
      return response.writeHead(308, { location: `${base}/` }).end();
    files(request, response, () => {
      const isOurs = request.url.startsWith(`${base}/`);
      response
        .writeHead(404, { 'content-type': 'text/html' })
        .end(isOurs ? readFileSync(join(folder, '404.html')) : '');
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    folder,
    url: `http://127.0.0.1:${server.address().port}${base}`,
    stop() {
      server.close().closeAllConnections();
      rmSync(root, { recursive: true, force: true });
    }
  };
}
