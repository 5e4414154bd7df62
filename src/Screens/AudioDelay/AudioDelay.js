import { useMemo } from 'react';

import Button from '../../Components/Button';
import Card from '../../Components/Card';
import Label from '../../Components/Label';
import Page from '../../Components/Page';
import PermissionCard from '../../Components/PermissionCard';
import Rows from '../../Components/Rows';
import KeepAwake from '../../Device/KeepAwake';
import { spellMidi } from '../../Model/Music/spelling';
import { LIMITS } from '../../Model/Settings/limits';
import { playAlongPlan } from '../../Model/Timing/playAlong';
import { useMicrophonePermission } from '../../State/Microphone/useMicrophonePermission';
import { useSetting } from '../../State/settings';
import {
  useKeepDelays,
  useOutputDelay,
} from '../../State/Sound/useOutputDelay';
import { useTexts } from '../../Translations/useTexts';
import { usePlayAlong } from './utils/usePlayAlong';

function statusKey({ isRunning, isCountIn, trouble, source, problem }) {
  if (isRunning) {
    return isCountIn ? 'delay.listen' : 'delay.playNow';
  }
  if (trouble) {
    return `session.trouble.${trouble}`;
  }
  const answer = source ?? problem;
  return answer ? `delay.answers.${answer}` : null;
}

/** A short play-along that sets the delay from speaker to microphone. */
export default function AudioDelay() {
  const { t, format } = useTexts();
  const instrument = useSetting('instrument');
  const { output, keptMs } = useOutputDelay();
  const keepDelays = useKeepDelays();
  const permission = useMicrophonePermission();
  const plan = useMemo(() => playAlongPlan(instrument), [instrument]);
  const playAlong = usePlayAlong(plan, permission);
  const { isRunning, delayMs } = playAlong;
  const note = format.note(spellMidi(plan.notes[0].midi));
  const status = statusKey(playAlong);

  function type(ms) {
    // What the play-along found no longer holds.
    playAlong.stop();
    keepDelays({ [output.kind]: ms });
  }

  return (
    <Page
      footer={
        <Button
          kind="main"
          label={t(isRunning ? 'common.stop' : 'common.start')}
          disabled={!isRunning && permission.status !== 'granted'}
          onPress={isRunning ? playAlong.stop : playAlong.start}
        />
      }
    >
      {permission.isMissing ? (
        <PermissionCard permission={permission} />
      ) : (
        <Card>
          {status && (
            <Label
              role={isRunning ? undefined : 'alert'}
              variant="heading"
              color="accent"
            >
              {t(status, { note, ms: delayMs })}
            </Label>
          )}
          <Label>{t('delay.how', { note })}</Label>
        </Card>
      )}
      {output && (
        <Rows
          key={output.kind}
          note={t('delay.why')}
          rows={[
            {
              kind: 'number',
              label: t(`delay.outputs.${output.kind}`),
              unit: t('common.units.ms'),
              limit: LIMITS.audioDelayMs,
              value:
                keptMs ?? Math.min(output.latencyMs, LIMITS.audioDelayMs.max),
              onChange: type,
            },
          ]}
        />
      )}
      {isRunning && <KeepAwake />}
    </Page>
  );
}
