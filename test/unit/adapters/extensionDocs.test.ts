import {readFileSync} from 'node:fs';
import {BYPASS_ROW, EFFECT_PARAMETER_ROWS, EFFECT_ROW} from '@/config/parameterTable';

test('the documented parameter table agrees with the source table', () => {
  const markdown = readFileSync(require.resolve('../../../docs/extension.md'), 'utf8');
  const documentedRows = markdown.match(/^\| \d+ .*\|/gm).map(line =>
    line
      .split('|')
      .slice(1, -1)
      .map(cell => cell.trim()),
  );

  const expectedRows = [EFFECT_ROW, BYPASS_ROW, ...EFFECT_PARAMETER_ROWS].map(row => [
    String(row.address),
    `\`${row.key}\``,
    row.hostName,
    row.unit,
    row.choices?.join(', ') ?? `${row.min} to ${row.max}`,
    String(row.choices?.[row.defaultValue] ?? row.defaultValue),
  ]);
  expect(documentedRows).toEqual(expectedRows);
});
