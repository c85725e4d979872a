import {
  asFields,
  asFieldsList,
  asId,
  asText,
  fenced,
  firstText,
  hasText,
  oneLine,
  paragraphs,
  parseJson,
  titled,
  type Fields,
} from '../../core';
import { readableList } from './widget-data';

const FORMULA_WIDGET = /^math_block|_learning_block/;
/** A table has rows × series cells, so more series would let it grow faster than its input. */
const MAX_CHART_SERIES = 20;

export function formatMath(tex: string, isDisplay: boolean): string {
  if (!hasText(tex)) return '';
  return isDisplay ? `\\[\n${tex}\n\\]` : `\\(${tex}\\)`;
}

export function formatTableCell(text: string): string {
  return `| ${oneLine(text).replaceAll('|', '\\|')}`;
}

function formatTableRow(cells: string[]): string {
  return `${cells.map(formatTableCell).join(' ')} |`;
}

/** A chart's title, description and data as a table. Empty if `chart` has another shape. */
export function formatChart(chart: Fields): string {
  const series = asFieldsList(chart.series);
  const points = asFieldsList(chart.data);
  const { xKey } = chart;
  if (!hasText(xKey) || points.length === 0 || series.length > MAX_CHART_SERIES) return '';

  const keys = [xKey, ...series.map(({ dataKey }) => asText(dataKey))];
  const headings = [
    firstText(chart.xAxisLabel, xKey),
    ...series.map(({ label, dataKey }) => firstText(label, dataKey)),
  ];
  const rows = points.map(point => keys.map(key => asId(point[key])));
  const table = [headings, keys.map(() => '---'), ...rows].map(formatTableRow).join('\n');
  const { title, description } = asFields(chart.meta);
  return titled(asText(title), paragraphs([asText(description), table]));
}

function formatKnownWidget(name: string, widget: Fields): string {
  const content = asText(widget.content);
  if (FORMULA_WIDGET.test(name)) return formatMath(content, true);
  if (name === 'app_block') {
    return titled(asText(widget.title), fenced(content, asText(widget.language)));
  }
  return formatChart(widget);
}

/** A marker's widget as Markdown. `json` is `{"<widget name>": {…}}`, and can be truncated. */
export function formatWidget(json: string): string {
  const [name = '', widget] = Object.entries(asFields(parseJson(json)))[0] ?? [];
  return formatKnownWidget(name, asFields(widget)) || readableList(json);
}
