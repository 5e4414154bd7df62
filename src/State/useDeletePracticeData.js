import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteImportedFiles } from './Pieces';
import { useRepository } from './repository';

/** A mutation that removes every session and imported piece, with its file. */
export function useDeletePracticeData() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      // The files first, so that none outlives the row that lists it.
      await deleteImportedFiles();
      await repository.deletePracticeData();
    },
    onSettled: () => queryClient.resetQueries(),
  });
}
