import { useIsFocused } from '@react-navigation/native';

import Dialog from '../../../../Components/Dialog';
import PermissionCard from '../../../../Components/PermissionCard';
import KeepAwake from '../../../../Device/KeepAwake';
import { useMicrophonePermission } from '../../../../State/Microphone/useMicrophonePermission';
import { isRunning } from '../../../../State/Session/createSession';
import { useSession } from '../../../../State/Session/useSession';
import { useTexts } from '../../../../Translations/useTexts';
import { SessionContext } from '../../utils/sessionContext';
import { useLeaveGuard } from '../../utils/useLeaveGuard';
import { useSessionFlow } from '../../utils/useSessionFlow';
import PageWithBack from '../PageWithBack';
import SessionLayout from '../SessionLayout';

/** A planned session, from the first count-in until it has been saved. */
export default function RunningSession({
  plan,
  inRoutine,
  isHandsFree,
  onFinish,
}) {
  const { t } = useTexts();
  const isFocused = useIsFocused();
  const permission = useMicrophonePermission();
  const session = useSession(plan, isHandsFree);
  const guard = useLeaveGuard(session, !inRoutine);
  useSessionFlow(session, permission, onFinish);

  return (
    <>
      {permission.isMissing ? (
        <PageWithBack>
          <PermissionCard permission={permission} />
        </PageWithBack>
      ) : (
        <SessionContext value={session}>
          <SessionLayout
            plan={plan}
            hasTrouble={Boolean(session.trouble)}
            inRoutine={inRoutine}
          />
        </SessionContext>
      )}
      {isFocused && isRunning(session.phase) && <KeepAwake />}
      {guard.isAsking && (
        <Dialog
          title={t('session.leave.title')}
          actions={[{ label: t('session.leave.stop'), onPress: guard.leave }]}
          closeLabel={t('session.leave.stay')}
          onClose={guard.stay}
        />
      )}
    </>
  );
}
