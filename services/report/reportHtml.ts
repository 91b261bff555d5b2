import { histogramGeometry } from '../chart/histogram';
import { valueBars } from '../chart/topValues';
import type { Report } from '../store/records';
import { capitalised, countOf } from '../text/phrases';
import { LONGEST_BLOCK, valueBlock } from '../text/visible';
import { COUNTS, headlineFacts, methodNote, rangeFacts, sampleHeading, settingFacts, type Fact } from './facts';
import { html, type Markup } from './markup';
import { PAGE, PAGE_STYLE } from './page';

const CHART = { width: 680, fontSize: 11 };

function value(text: string): Markup {
  if (text === '') return html`<i class="quiet">empty</i>`;
  const cut =
    text.length > LONGEST_BLOCK && html`<i class="quiet">The start of ${countOf(text.length, 'character')}</i>`;
  return html`<div class="value" dir="auto">${valueBlock(text)}</div>${cut}`;
}

function factTable(facts: readonly Fact[]): Markup {
  return html`<table>${facts.map((fact) => html`<tr><th>${fact.label}</th><td>${value(fact.value)}</td></tr>`)}</table>`;
}

function tile({ label, value: text, caveat }: Fact): Markup {
  return html`<div class="tile">${label}<b>${text}</b>${caveat && html`<span class="caveat">${caveat}</span>`}</div>`;
}

function histogram(report: Report): Markup {
  const { height, baseline, bars, labels, description } = histogramGeometry(
    report.histogram,
    report.decimalSep,
    CHART.width,
    CHART.fontSize,
  );
  return html`<h2>Distribution</h2>
    <svg viewBox="0 0 ${CHART.width} ${height}" role="img" aria-label="Histogram" font-size="${CHART.fontSize}">
      ${bars.map((bar) => html`<rect x="${bar.x}" y="${bar.y}" width="${bar.width}" height="${bar.height}" rx="2" fill="#2563eb" />`)}
      <path d="M0 ${baseline}H${CHART.width}" stroke="#75849b" />
      ${labels.map((label) => html`<text x="${label.x}" y="${label.y}" text-anchor="${label.anchor}" fill="#475569">${label.text}</text>`)}
    </svg>
    <p class="quiet">${description}.</p>`;
}

function topValues(report: Report): Markup {
  const rows = valueBars(report).map(
    (bar) => html`<tr>
      <td>${bar.value === null ? html`<i>Other</i>` : value(bar.value)}</td>
      <td class="count">${bar.count}</td>
      <td class="track"><div class="bar ${bar.value === null && 'other'}" style="width: ${bar.length}%"></div></td>
    </tr>`,
  );
  return html`<h2>Top values</h2><table>${rows}</table>`;
}

function sample(report: Report): Markup {
  const rows = report.sampleValues.map(
    (cell, row) => html`<tr><th class="place">${row + 1}</th><td>${value(cell)}</td></tr>`,
  );
  return html`<h2>${sampleHeading(report)}</h2><table>${rows}</table>`;
}

/** The report as a page to print. It runs no script and loads nothing. */
export function reportHtml(report: Report, cssMargins: boolean): string {
  const { mode, decimalSep, steps } = report;
  const notes = [...report.flaws, ...report.notes];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${report.title}</title>
        <style>@page { size: A4; margin: ${cssMargins ? PAGE.margin : 0}pt; }</style>
        ${PAGE_STYLE}
      </head>
      <body>
        <p class="brand">Rowloupe column report</p>
        <h1>${value(report.title)}</h1>
        ${factTable(settingFacts(report))}
        ${steps.length > 0 && html`<h2>Steps applied to the source</h2><ol>${steps.map((step) => html`<li>${step}</li>`)}</ol>`}
        <h2>Figures</h2>
        ${mode === 'decimal' && html`<div class="row headline">${headlineFacts(report, decimalSep).map(tile)}</div>`}
        ${notes.length > 0 && html`<div class="notes">${notes.map((note) => html`<p>${note}</p>`)}</div>`}
        <div class="row">${COUNTS.map((key) => tile({ label: capitalised(key), value: String(report[key]) }))}</div>
        <h2>Range</h2>
        ${factTable(rangeFacts(report, mode, decimalSep))}
        <p class="quiet">${methodNote(mode)}</p>
        ${report.histogram.length > 0 && histogram(report)}
        ${report.topValues.length > 0 && topValues(report)}
        ${sample(report)}
      </body>
    </html>`.markup;
}
