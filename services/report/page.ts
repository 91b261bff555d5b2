import { html } from './markup';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 44 } as const;

export const PAGE_STYLE = html`<style>
  * { box-sizing: border-box; }
  body { margin: 0; color: #0f172a; font: 9.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h1 { margin: 2pt 0 8pt; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 14pt 0 4pt; padding-left: 6pt; border-left: 3pt solid #2563eb; font-size: 11pt; line-height: 1.2; break-after: avoid; }
  p, ol { margin: 0; }
  ol { padding-left: 16pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2.5pt 0; border-bottom: 0.5pt solid #e3e8f2; text-align: left; vertical-align: top; }
  th { width: 96pt; color: #475569; font-weight: 400; }
  tr, svg, .tile, .notes { break-inside: avoid; }
  svg { display: block; width: 100%; }
  .value { white-space: pre-wrap; text-align: start; }
  .brand { color: #2563eb; font-size: 8pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  .quiet { color: #56657c; font-size: 8pt; }
  p.quiet { margin-top: 4pt; }
  .row { display: flex; gap: 8pt; margin-top: 8pt; }
  .tile { flex: 1; min-width: 0; padding: 6pt 9pt; border-radius: 6pt; background: #f1f5fb; }
  .tile b { display: block; font-size: 12pt; }
  .headline b { font-size: 18pt; }
  .caveat { color: #854d0e; font-weight: 700; }
  .notes { margin-top: 8pt; padding: 6pt 9pt; border-radius: 6pt; background: #fefce8; color: #854d0e; }
  .count { width: 36pt; padding-right: 8pt; text-align: right; }
  .track { width: 34%; }
  .bar { height: 7pt; margin-top: 3pt; border-radius: 2pt; background: #2563eb; }
  .other { background: #75849b; }
  .place { width: 24pt; }
</style>`;
