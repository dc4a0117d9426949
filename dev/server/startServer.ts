import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { runServer } from 'metro';
import { createMetroConfig } from './createMetroConfig';
import { createStylesheet } from './createStylesheet';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8081);
const FONT_DIRECTORY = 'assets/fonts';

interface Resource {
  contentType: string;
  readBody: () => Promise<string | Buffer>;
}

const fontPaths = [
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  ...readdirSync(FONT_DIRECTORY).map(fileName => path.join(FONT_DIRECTORY, fileName)),
];

const resourcesByPath = new Map<string, Resource>([
  ['/', { contentType: 'text/html', readBody: () => readFile(path.join(__dirname, 'index.html')) }],
  ['/preview.css', { contentType: 'text/css', readBody: createStylesheet }],
  ...fontPaths.map((fontPath): [string, Resource] => [
    `/fonts/${path.basename(fontPath)}`,
    { contentType: 'font/ttf', readBody: () => readFile(fontPath) },
  ]),
]);

/** Serves the page, its stylesheet and its fonts. Metro serves the bundle. */
function serveResource(
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: Error) => void,
): void {
  const [requestPath] = (request.url ?? '').split('?');
  const resource = resourcesByPath.get(requestPath);
  if (!resource) {
    next();
    return;
  }
  resource
    .readBody()
    .then(body => response.setHeader('Content-Type', resource.contentType).end(body), next);
}

async function startServer(): Promise<void> {
  await runServer(createMetroConfig(process.cwd(), PORT), {
    host: HOST,
    unstable_extraMiddleware: [serveResource],
  });
  const url = `http://${HOST}:${PORT}/`;
  console.log('Bundling the preview. The first run takes about a minute.');
  await fetch(`${url}dev/main.bundle?platform=web&dev=true&minify=false`, { method: 'HEAD' });
  console.log(`Pocketwise is running at ${url}`);
}

startServer();
