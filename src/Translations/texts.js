import en_advice from './en/advice.json';
import en_common from './en/common.json';
import en_delay from './en/delay.json';
import en_fingerboard from './en/fingerboard.json';
import en_home from './en/home.json';
import en_metronome from './en/metronome.json';
import en_music from './en/music.json';
import en_onboarding from './en/onboarding.json';
import en_pieces from './en/pieces.json';
import en_pro from './en/pro.json';
import en_progress from './en/progress.json';
import en_result from './en/result.json';
import en_session from './en/session.json';
import en_settings from './en/settings.json';
import en_setup from './en/setup.json';
import en_staff from './en/staff.json';
import en_tuner from './en/tuner.json';
import de_advice from './de/advice.json';
import de_common from './de/common.json';
import de_delay from './de/delay.json';
import de_fingerboard from './de/fingerboard.json';
import de_home from './de/home.json';
import de_metronome from './de/metronome.json';
import de_music from './de/music.json';
import de_onboarding from './de/onboarding.json';
import de_pieces from './de/pieces.json';
import de_pro from './de/pro.json';
import de_progress from './de/progress.json';
import de_result from './de/result.json';
import de_session from './de/session.json';
import de_settings from './de/settings.json';
import de_setup from './de/setup.json';
import de_staff from './de/staff.json';
import de_tuner from './de/tuner.json';
import it_advice from './it/advice.json';
import it_common from './it/common.json';
import it_delay from './it/delay.json';
import it_fingerboard from './it/fingerboard.json';
import it_home from './it/home.json';
import it_metronome from './it/metronome.json';
import it_music from './it/music.json';
import it_onboarding from './it/onboarding.json';
import it_pieces from './it/pieces.json';
import it_pro from './it/pro.json';
import it_progress from './it/progress.json';
import it_result from './it/result.json';
import it_session from './it/session.json';
import it_settings from './it/settings.json';
import it_setup from './it/setup.json';
import it_staff from './it/staff.json';
import it_tuner from './it/tuner.json';
import es_advice from './es/advice.json';
import es_common from './es/common.json';
import es_delay from './es/delay.json';
import es_fingerboard from './es/fingerboard.json';
import es_home from './es/home.json';
import es_metronome from './es/metronome.json';
import es_music from './es/music.json';
import es_onboarding from './es/onboarding.json';
import es_pieces from './es/pieces.json';
import es_pro from './es/pro.json';
import es_progress from './es/progress.json';
import es_result from './es/result.json';
import es_session from './es/session.json';
import es_settings from './es/settings.json';
import es_setup from './es/setup.json';
import es_staff from './es/staff.json';
import es_tuner from './es/tuner.json';
import fr_advice from './fr/advice.json';
import fr_common from './fr/common.json';
import fr_delay from './fr/delay.json';
import fr_fingerboard from './fr/fingerboard.json';
import fr_home from './fr/home.json';
import fr_metronome from './fr/metronome.json';
import fr_music from './fr/music.json';
import fr_onboarding from './fr/onboarding.json';
import fr_pieces from './fr/pieces.json';
import fr_pro from './fr/pro.json';
import fr_progress from './fr/progress.json';
import fr_result from './fr/result.json';
import fr_session from './fr/session.json';
import fr_settings from './fr/settings.json';
import fr_setup from './fr/setup.json';
import fr_staff from './fr/staff.json';
import fr_tuner from './fr/tuner.json';
export default {
  en: {
    advice: en_advice,
    common: en_common,
    delay: en_delay,
    fingerboard: en_fingerboard,
    home: en_home,
    metronome: en_metronome,
    music: en_music,
    onboarding: en_onboarding,
    pieces: en_pieces,
    pro: en_pro,
    progress: en_progress,
    result: en_result,
    session: en_session,
    settings: en_settings,
    setup: en_setup,
    staff: en_staff,
    tuner: en_tuner,
  },
  de: {
    advice: de_advice,
    common: de_common,
    delay: de_delay,
    fingerboard: de_fingerboard,
    home: de_home,
    metronome: de_metronome,
    music: de_music,
    onboarding: de_onboarding,
    pieces: de_pieces,
    pro: de_pro,
    progress: de_progress,
    result: de_result,
    session: de_session,
    settings: de_settings,
    setup: de_setup,
    staff: de_staff,
    tuner: de_tuner,
  },
  it: {
    advice: it_advice,
    common: it_common,
    delay: it_delay,
    fingerboard: it_fingerboard,
    home: it_home,
    metronome: it_metronome,
    music: it_music,
    onboarding: it_onboarding,
    pieces: it_pieces,
    pro: it_pro,
    progress: it_progress,
    result: it_result,
    session: it_session,
    settings: it_settings,
    setup: it_setup,
    staff: it_staff,
    tuner: it_tuner,
  },
  es: {
    advice: es_advice,
    common: es_common,
    delay: es_delay,
    fingerboard: es_fingerboard,
    home: es_home,
    metronome: es_metronome,
    music: es_music,
    onboarding: es_onboarding,
    pieces: es_pieces,
    pro: es_pro,
    progress: es_progress,
    result: es_result,
    session: es_session,
    settings: es_settings,
    setup: es_setup,
    staff: es_staff,
    tuner: es_tuner,
  },
  fr: {
    advice: fr_advice,
    common: fr_common,
    delay: fr_delay,
    fingerboard: fr_fingerboard,
    home: fr_home,
    metronome: fr_metronome,
    music: fr_music,
    onboarding: fr_onboarding,
    pieces: fr_pieces,
    pro: fr_pro,
    progress: fr_progress,
    result: fr_result,
    session: fr_session,
    settings: fr_settings,
    setup: fr_setup,
    staff: fr_staff,
    tuner: fr_tuner,
  },
};
