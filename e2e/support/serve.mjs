// A plain static server. It serves the production build from a subfolder, so
// every browser test also shows that the site does not depend on its address.
import { createServer } from 'node:http';
import sirv from 'sirv';

const FOLDER = '/some/folder';
const site = sirv('dist/web', { dev: true });

createServer((request, response) => {
  if (request.url.startsWith(`${FOLDER}/`)) {
    request.url = request.url.slice(FOLDER.length);
    site(request, response);
  } else {
    response.writeHead(404).end();
  }
}).listen(Number(process.argv[2]), '127.0.0.1');
