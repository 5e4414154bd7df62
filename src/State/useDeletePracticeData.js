import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useRepository } from './repository';

/** A mutation that removes every session and imported piece, with its file. */
export function useDeletePracticeData() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await repository.deletePracticeData();
    },
    onSettled: () => queryClient.resetQueries(),
  });
}
