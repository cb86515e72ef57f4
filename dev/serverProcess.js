import { fork } from 'node:child_process';
import { once } from 'node:events';

const PRODUCTION_ENTRY = new URL('../server/main.js', import.meta.url);

/**
 * Runs a server as a process of its own, on a free port unless `settings` names one. `output()` is
 * all that it has printed, and `stop()` gives its exit code.
 */
export async function startServerProcess({ entry = PRODUCTION_ENTRY, args = [], settings }) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings };
  const child = fork(entry, args, { env, silent: true, execArgv: [] });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code;
  });

  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        const [address] = text.match(/(?<=listening on )http:[\d/.:]+/) ?? [];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, child, exited, stop, output: () => output };
}
