import { isFileUrl } from '../../services/device/fileUrl';

/** A file opened with the app is no route. The app stays where it is, and `useInbox` opens Import on top. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
}
