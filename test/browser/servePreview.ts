import { serve } from '../../scripts/serve';

export default async function servePreview() {
  const { url, server } = await serve('dev/dist');
  process.env.PREVIEW_URL ??= url;
  return () => void server.close();
}
