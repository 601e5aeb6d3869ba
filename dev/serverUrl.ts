const DEV_SERVER_PORT = 8080;

/** Returns the address of the dev server, which runs on the same host as the bundler. */
export function getDevServerUrl(bundlerUrl: string): string {
  return `http://${new URL(bundlerUrl).hostname}:${DEV_SERVER_PORT}`;
}
