const fs = require('node:fs');
const path = require('node:path');

const { parse } = require('csv-parse/sync');

function parseCell(text, { column }) {
  if (column === 'aliases') return text === '' ? [] : text.split('|');
  if (text === '') return null;
  return Number.isNaN(Number(text)) ? text : Number(text);
}

/** Reads the rows of tables/`fileName`. Empty cells are null, and `aliases` is an array. */
function readTable(fileName) {
  const text = fs.readFileSync(path.join(__dirname, 'tables', fileName), 'utf8');
  return parse(text, { columns: true, comment: '#', cast: parseCell });
}

module.exports = { readTable };
