import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import sirv from "sirv";

const FOLDER = "/bands/tin-roof";

/** A later version, as far as a browser can tell: a new page, and a worker that lists it. */
const UPDATED_FILES = {
  "/index.html": ["text/html", (html) => html.replace("<title>", "<title>Updated ")],
  "/service-worker.js": [
    "text/javascript",
    (code) => code.replace(/(index\.html",revision:")/, "$1updated-"),
  ],
};

/** A static host that serves dist/ from a folder, and nothing outside it. */
export async function startHost() {
  const files = sirv("dist", { dev: true });
  const host = { requests: [], reachable: true, updated: false };
  const server = createServer((request, response) => {
    if (!host.reachable) return request.destroy();
    host.requests.push(request.url);
    if (!request.url.startsWith(FOLDER)) return response.writeHead(404).end();
    const path = request.url.slice(FOLDER.length).split("?")[0].replace(/^\/?$/, "/index.html");
    if (!host.updated || !UPDATED_FILES[path])
      return files(Object.assign(request, { url: path }), response);
    const [type, update] = UPDATED_FILES[path];
    response.writeHead(200, { "content-type": type });
    return response.end(update(readFileSync(`dist${path}`, "utf8")));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(host, {
    folder: FOLDER,
    url: `http://127.0.0.1:${server.address().port}${FOLDER}/`,
    stop: () => server.close().closeAllConnections(),
  });
}
