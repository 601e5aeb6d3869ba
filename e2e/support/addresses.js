const SERVER_PORT = Number(process.env.E2E_PORT ?? 8090);
const PREVIEW_PORT = SERVER_PORT + 1;

module.exports = {
  SERVER_PORT,
  PREVIEW_PORT,
  SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
};
