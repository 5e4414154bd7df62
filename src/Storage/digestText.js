// A digest is stored as JSON lists without field names, a third of the size.
// A change to these lists needs a migration.
const TALLY = [
  'midi',
  'spelling',
  'string',
  'finger',
  'count',
  'sum',
  'squares',
  'distance',
  'sharp',
  'flat',
];
const RUN = ['count', 'sum'];

function toList(record, fields) {
  return fields.map((field) => {
    const value = record[field];
    return typeof value === 'number' ? Math.round(value * 10) / 10 : value;
  });
}

function toRecord(list, fields) {
  const record = {};
  fields.forEach((field, place) => {
    record[field] = list[place];
  });
  return record;
}

/** What `digestOf` gives, as text, with its sums rounded to tenths. */
export function packDigest({ tallies, runs }) {
  return JSON.stringify([
    tallies.map((tally) => toList(tally, TALLY)),
    runs.map((run) => toList(run, RUN)),
  ]);
}

export function unpackDigest(text) {
  const [tallies, runs] = JSON.parse(text);
  return {
    tallies: tallies.map((list) => toRecord(list, TALLY)),
    runs: runs.map((list) => toRecord(list, RUN)),
  };
}
