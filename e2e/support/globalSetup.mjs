import { buildAndServePreview } from '../../scripts/preview/server.mjs';

/** Exports and serves the preview, unless `PREVIEW_URL` names a server that is already running. */
export default async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return;
  const server = await buildAndServePreview();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
