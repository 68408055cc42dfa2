import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';

/** Serves an exported app on the loopback interface, with `index.html` for every route. */
export async function startStaticServer(directory, port = 0) {
  const rewrites = [{ source: '**', destination: '/index.html' }];
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: directory, rewrites }),
  );
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

export function buildAndServePreview(port) {
  execSync('npm run build:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
  return startStaticServer('dev/dist', port);
}
