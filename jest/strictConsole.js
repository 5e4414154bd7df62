// A console error or warning, such as React's about act(), fails the test. It
// is thrown afterwards, since the code under test might catch it.
import { format } from 'node:util';

const complaints = [];

for (const level of ['error', 'warn']) {
  console[level] = (...parts) => {
    complaints.push(new Error(`console.${level}: ${format(...parts)}`));
  };
}

function throwFirstComplaint() {
  const [first] = complaints.splice(0);
  if (first) {
    throw first;
  }
}

afterEach(throwFirstComplaint);
afterAll(throwFirstComplaint);
