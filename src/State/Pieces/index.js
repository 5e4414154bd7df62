export { deleteKeptFiles as deleteImportedFiles } from '../../Device/files';
