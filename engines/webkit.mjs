import { execSync, spawn } from 'node:child_process';
import { eventually } from './eventually.mjs';

const PORT = 4819;
const ENTER = '\uE007';

async function send(method, path, body) {
  const response = await fetch(`http://127.0.0.1:${PORT}${path}`, {
    method,
    body: JSON.stringify(body)
  });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
  return value;
}

/** WebKitGTK on a virtual screen, through its WebDriver server. It has a mouse and keys, but no touch. */
export async function startWebKit() {
  const binary = execSync('ls /usr/lib/*/webkit2gtk-4.*/MiniBrowser', { encoding: 'utf8' })
    .trim()
    .split('\n')
    .at(-1);
  const driver = spawn(
    'xvfb-run',
    ['-a', '-s', '-screen 0 1280x1100x24', 'WebKitWebDriver', `--port=${PORT}`, '--host=127.0.0.1'],
    { detached: true, stdio: 'ignore' }
  );
  const stopDriver = () => process.kill(-driver.pid);
  process.once('exit', stopDriver);
  driver.unref();

  await eventually(() => send('GET', '/status'));
  const { sessionId } = await send('POST', '/session', {
    capabilities: {
      alwaysMatch: { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } }
    }
  });
  const command = (name, body) => send('POST', `/session/${sessionId}/${name}`, body);
  await command('window/rect', { width: 450, height: 950 });

  const moveTo = ({ x, y }) => ({ type: 'pointerMove', x: Math.round(x), y: Math.round(y) });
  const press = (start, ...moves) =>
    command('actions', {
      actions: [
        {
          type: 'pointer',
          id: 'mouse',
          actions: [
            moveTo(start),
            { type: 'pointerDown', button: 0 },
            ...moves.map(moveTo),
            { type: 'pointerUp', button: 0 }
          ]
        }
      ]
    });
  const strokes = (key) =>
    ['keyDown', 'keyUp'].map((type) => ({ type, value: key === '\n' ? ENTER : key }));
  return {
    open: (url) => command('url', { url }),
    evaluate: (script, ...args) =>
      command('execute/sync', { script: `return (${script})(...arguments)`, args }),
    click: press,
    drag: press,
    type: (text) =>
      command('actions', {
        actions: [{ type: 'key', id: 'keys', actions: [...text].flatMap(strokes) }]
      }),
    stop: () => send('DELETE', `/session/${sessionId}`)
  };
}
