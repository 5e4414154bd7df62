import { sourceOf } from '../Model/MusicXml/sourceOf';
import { inWorker } from './Browser/workerCalls.web';
import { replaceableDatabase } from './Files/replaceableDatabase';

/** A command for the worker that takes files, which its pool has under '/'. */
function onFiles(command) {
  return (...names) => inWorker(command, ...names.map((name) => `/${name}`));
}

async function connect(name) {
  const file = `/${name}`;
  await inWorker('open', file);
  return {
    query: (sql, params) => inWorker('query', file, sql, params),
    batch: (statements) => inWorker('batch', file, statements),
    close: () => inWorker('close', file),
  };
}

// The files are in the origin's private file system, which one page holds at a
// time: a second is rejected with the code 'inUse'.
export const { openDatabase, replaceDatabase } = replaceableDatabase({
  connect,
  openFile: (name) => onFiles('bytes')(name).then(sourceOf),
  exists: onFiles('exists'),
  remove: onFiles('remove'),
  move: onFiles('move'),
  setAside: onFiles('setAside'),
  deleteSetAside: onFiles('deleteSetAside'),
});
