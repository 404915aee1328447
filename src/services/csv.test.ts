import Papa from 'papaparse';
import {formatCsv} from './csv';

function parseRows(csv: string) {
  return Papa.parse(csv, {delimiter: ','}).data;
}

it('keeps commas, quotes, line breaks and accents in their cell', () => {
  const name = 'José "JJ"\nRuiz, Jr.';
  expect(parseRows(formatCsv(['name'], [[name]]))).toEqual([['name'], [name]]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])('escapes the formula %j', text => {
  expect(parseRows(formatCsv(['name'], [[text]]))[1]).toEqual([`'${text}`]);
});

it('writes numbers unescaped and null as an empty cell', () => {
  expect(formatCsv(['change', 'score'], [[-2.5, null]])).toBe('\uFEFFchange,score\r\n-2.5,');
});
