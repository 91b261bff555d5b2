/**
 * Lower case for matching. The result is as long as the text, so a match's position holds in both:
 * İ alone would grow, and a final sigma would depend on where the text ends.
 */
export function foldCase(text: string): string {
  return text.replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ').replaceAll('ı', 'i');
}
