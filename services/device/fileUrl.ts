/** Whether the system handed the app a file to open, as opposed to a link to one of its screens. */
export function isFileUrl(url: string): boolean {
  return /^(content|file):/i.test(url);
}

/** The file name at the end of a URL. Android's providers escape the slashes before it, or give only a number. */
export function nameInUrl(url: string): string {
  const query = new URLSearchParams(`name=${url.split(/[?#]/)[0].replace(/[+&]/g, encodeURIComponent)}`);
  const name = query.get('name')?.split(/[/:]/).pop() ?? '';
  return name.includes('.') ? name : 'Opened file';
}

/** Whether a file lies directly in one of the folders into which the system copies files for the app. */
export function isSystemCopy(url: string, folderUrls: readonly string[]): boolean {
  // iOS names one place both with and without /private.
  const folderOf = (path: string): string => path.replace('file:///private/', 'file:///').replace(/\/[^/]*$/, '');
  return !/%2f/i.test(url) && folderUrls.some((folder) => folderOf(folder.replace(/\/?$/, '/')) === folderOf(url));
}
