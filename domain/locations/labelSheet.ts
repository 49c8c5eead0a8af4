import createQrCode from 'qrcode-generator';

import { buildReportLink } from './reportLink';

/** Three columns and four rows, which fit both A4 and Letter. */
export const LABELS_PER_PAGE = 12;

const QUIET_ZONE_MODULES = 4;
const MAX_LARGE_NAME_LENGTH = 40;

const STYLESHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { color: #000; background: #fff; font-family: -apple-system, Roboto, Arial, sans-serif; }
  section { display: flex; flex-wrap: wrap; max-width: 216mm; padding: 10mm 10mm 0; }
  section + section { page-break-before: always; }
  figure { width: 33.33%; height: 61mm; padding: 3mm 2mm 0; border: 0.2mm dashed #999; text-align: center; }
  p { font-size: 8pt; }
  svg { display: block; width: 39mm; height: 39mm; margin: 0 auto; }
  figcaption { font-size: 11pt; font-weight: bold; line-height: 1.15; overflow-wrap: anywhere; }
  figcaption.small { font-size: 7pt; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Draws one stroke per run of dark modules. The library's own SVG has a square for each module. */
function renderQrCode(asciiText: string): string {
  const code = createQrCode(0, 'M');
  code.addData(asciiText);
  code.make();
  const moduleCount = code.getModuleCount();
  const indexes = Array.from({ length: moduleCount }, (_, index) => index);
  const strokes = indexes.flatMap((row) => {
    const bits = indexes.map((column) => Number(code.isDark(row, column))).join('');
    return [...bits.matchAll(/1+/g)].map((run) => `M${run.index} ${row}.5h${run[0].length}`);
  });
  const size = moduleCount + 2 * QUIET_ZONE_MODULES;
  const viewBox = [-QUIET_ZONE_MODULES, -QUIET_ZONE_MODULES, size, size].join(' ');
  return `<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path stroke="#000" d="${strokes.join('')}"/></svg>`;
}

function renderLabel(locationName: string): string {
  const sizeClass = locationName.length > MAX_LARGE_NAME_LENGTH ? 'small' : 'large';
  return `<figure>
    <p>Scan to report a problem · <b>Snagline</b></p>
    ${renderQrCode(buildReportLink(locationName))}
    <figcaption dir="auto" class="${sizeClass}">${escapeHtml(locationName)}</figcaption>
  </figure>`;
}

/** Returns the HTML of one page, for at most `LABELS_PER_PAGE` names. */
export function renderLabelPage(locationNames: string[]): string {
  return `<section>${locationNames.map(renderLabel).join('')}</section>`;
}

/** Returns a self-contained HTML document of `pages` from `renderLabelPage`. */
export function renderLabelDocument(pages: string[]): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Snagline location labels</title>
  <style>${STYLESHEET}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}
