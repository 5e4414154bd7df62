export { deleteKeptFiles as deleteImportedFiles } from '../../Device/files';
export { loadPiecePlan } from './loadPiece';
