import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { BUNDLED_PIECES } from '../../Model/Pieces/catalogue.generated';
import { HISTORY } from '../History/refreshHistory';
import { useRepository } from '../repository';
import { useSetting } from '../settings';
import { removePiece } from './importPiece';
import { loadPiece } from './loadPiece';

const PIECES = 'pieces';

/** Has the library, and any open piece, read again after a change. */
export function refreshPieces(queryClient) {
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
