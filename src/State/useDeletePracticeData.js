import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSetRecoilState } from 'recoil';

import { deleteImportedFiles } from './Pieces';
import { useReloadProfiles } from './profiles';
import { isDamagedState, useRepository } from './repository';

/** A mutation that removes every session and imported piece, with its file. */
export function useDeletePracticeData() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const reload = useReloadProfiles();
  const setIsDamaged = useSetRecoilState(isDamagedState);
  return useMutation({
    async mutationFn() {
      // The files first, so that none outlives the row that lists it.
      await deleteImportedFiles();
      await repository.deletePracticeData();
      setIsDamaged(false);
      await reload();
    },
    onError: () => queryClient.resetQueries(),
  });
}
