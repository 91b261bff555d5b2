import { serve } from '../../scripts/serve';

export default async function servePreview() {
  const { url, close } = await serve('dev');
  process.env.PREVIEW_URL ??= url;
  return close;
}
