import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Dialog from '../../../../Components/Dialog';
import PermissionCard from '../../../../Components/PermissionCard';
import KeepAwake from '../../../../Device/KeepAwake';
import { useMicrophonePermission } from '../../../../State/Microphone/useMicrophonePermission';
import { isRunning } from '../../../../State/Session/createSession';
import { useSession } from '../../../../State/Session/useSession';
import { useLeaveGuard } from '../../utils/useLeaveGuard';
import { useSessionFlow } from '../../utils/useSessionFlow';
import { useSliced } from '../../utils/useSliced';
import Interlude from '../Interlude';
import Stand from '../Stand';

/** A planned session, from the first count-in until its result opens. */
export default function Stage({ plan }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permission = useMicrophonePermission();
  const session = useSession(plan);
  const shown = useSliced(session);
  const guard = useLeaveGuard(session);
  useSessionFlow(session, permission);

  return (
    <>
      {permission.isMissing ? (
        <Interlude>
          <PermissionCard permission={permission} />
        </Interlude>
      ) : (
        <Stand session={shown} />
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
