import { execSync, spawn } from "node:child_process";
import { setTimeout as pause } from "node:timers/promises";

const PATIENCE_MS = 60_000;
const PORT = Number(process.env.E2E_PORT ?? 4100) + 1;

export interface WebKitPage {
  /** Sends a WebDriver command to the session, such as "url" or "refresh". */
  send: (command: string, body?: object) => Promise<unknown>;
  /** Runs a function's body in the page. */
  run: (script: string, ...args: unknown[]) => Promise<unknown>;
  click: (xpath: string) => Promise<void>;
}

/** Repeats `attempt` until it stops throwing. */
export async function eventually<T>(attempt: () => Promise<T>): Promise<T> {
  for (const end = Date.now() + PATIENCE_MS; ; await pause(100)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}

async function request<T>(method: string, path: string, body?: object): Promise<T> {
  const options = { method, ...(body && { body: JSON.stringify(body) }) };
  const response = await fetch(`http://127.0.0.1:${PORT}/${path}`, options);
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${path} ${JSON.stringify(body)}: ${value.error}`);
  return value;
}

function pageOf(session: string): WebKitPage {
  const send = <T>(command: string, body = {}): Promise<T> =>
    request("POST", `${session}/${command}`, body);
  return {
    send,
    run: (script, ...args) => send("execute/sync", { script, args }),
    click: (value) =>
      eventually(async () => {
        const [id] = Object.values(await send<object>("element", { using: "xpath", value }));
        await send(`element/${id}/click`);
      }),
  };
}

/** Runs `work` with a window of Debian's WebKitGTK. It needs a display, which `xvfb-run` gives. */
export async function withWebKit(work: (page: WebKitPage) => Promise<void>): Promise<void> {
  const [binary] = String(execSync("ls /usr/lib/*/webkit2gtk-*/MiniBrowser")).split("\n");
  const alwaysMatch = { "webkitgtk:browserOptions": { binary, args: ["--automation"] } };
  const driver = spawn("WebKitWebDriver", [`--port=${PORT}`], { stdio: "ignore" });
  try {
    await eventually(() => request("GET", "status"));
    const { sessionId } = await request<{ sessionId: string }>("POST", "session", {
      capabilities: { alwaysMatch },
    });
    const session = `session/${sessionId}`;
    await work(pageOf(session)).finally(() => request("DELETE", session));
  } finally {
    driver.kill();
  }
}
