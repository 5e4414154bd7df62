import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteImportedFiles } from './Pieces';
import { useRepository } from './repository';

/** A mutation that removes every session and imported piece, with its file. */
export function useDeletePracticeData() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await repository.deletePracticeData();
      await deleteImportedFiles();
    },
    onSettled: () => queryClient.resetQueries(),
  });
}
