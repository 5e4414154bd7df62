import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { BUNDLED_PIECES } from '../../Model/Pieces/catalogue.generated';
import { isBundled } from '../../Model/Pieces/readBundledPiece';
import { HISTORY, refreshHistory } from '../History/refreshHistory';
import { useRepository } from '../repository';
import { useSetting } from '../settings';
import { removePiece } from './importPiece';
import { loadPiece } from './loadPiece';

const PIECES = 'pieces';

/** Has the library, any open piece and the history's titles read again. */
export function refreshPieces(queryClient) {
  refreshHistory(queryClient);
  return queryClient.invalidateQueries({ queryKey: [PIECES] });
}

/** A query for the entries of all pieces, imported and bundled. */
export function useLibrary() {
  const repository = useRepository();
  return useQuery({
    queryKey: [PIECES, 'library'],
    queryFn: async () => [
      ...(await repository.listPieces()),
      ...BUNDLED_PIECES,
    ],
  });
}

/** A query for the best accuracy of the active profile in %, by piece id. */
export function useBestScores() {
  const profileId = useSetting('profileId');
  const repository = useRepository();
  return useQuery({
    queryKey: [HISTORY, 'bestScores', profileId],
    queryFn: () => repository.bestScores(profileId),
  });
}

/** A query for what `loadPiece` gives. It is idle without an id. */
export function usePiece(id) {
  const repository = useRepository();
  return useQuery({
    queryKey: [PIECES, 'piece', id],
    queryFn: () => loadPiece(repository, id),
    enabled: Boolean(id),
    // A score is too large to compare or to keep around.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Whether an exercise is on an import that has been deleted since. */
export function useIsPieceDeleted(exercise) {
  const pieceId = exercise?.params.pieceId;
  const repository = useRepository();
  const { data } = useQuery({
    queryKey: [PIECES, 'entry', pieceId],
    queryFn: () => repository.getPiece(pieceId),
    enabled: Boolean(pieceId) && !isBundled(pieceId),
  });
  return data === null;
}

function useLibraryChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    gcTime: 0,
    onSettled: () => refreshPieces(queryClient),
  });
}

/** A mutation that takes {id, title}. */
export function useRenamePiece() {
  const repository = useRepository();
  return useLibraryChange(({ id, title }) => repository.renamePiece(id, title));
}

/** A mutation that takes the entry of an import. Its sessions stay. */
export function useDeletePiece() {
  const repository = useRepository();
  return useLibraryChange((entry) => removePiece(repository, entry));
}
