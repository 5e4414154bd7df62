import {
  blankProfiles,
  mergeProfiles,
} from '../../Model/Settings/mergeProfiles.js';
import { instrumentOf } from '../../Model/Settings/profiles.js';
import { firstProfile } from '../../Model/Settings/settings.js';
import {
  activate,
  profileStore,
  putProfile,
  removeProfile,
} from '../profileStore.js';
import { soundSettings } from './settingRules.js';

/** The profile of a record's row and settings. */
export function profileFrom(
  { id, name },
  { name: names = [], value: values } = {},
) {
  const settings = names.map((setting, index) => [
    setting,
    JSON.parse(values[index]),
  ]);
  return {
    profileId: id,
    name: name ?? '',
    instrument: instrumentOf(id),
    ...firstProfile(),
    ...soundSettings(Object.fromEntries(settings), instrumentOf(id)),
  };
}

/** Statements that store the restored profiles, and give them their sessions. */
export async function placeProfiles(
  database,
  { profiles, activeId, homes, bringing },
) {
  const store = profileStore(database);
  const all = await store.listProfiles();
  const played = await store.playedProfiles();
  const blank = profiles.size > 0 ? blankProfiles(all, played) : [];
  const local = all.filter((profile) => !blank.includes(profile));
  const facts = { played, homes, bringing: [...bringing] };
  const merged = mergeProfiles(local, [...profiles.values()], facts);
  const stored = new Set(local.map((profile) => JSON.stringify(profile)));
  const moved = [...merged].filter(([id, { profileId }]) => id !== profileId);

  // A newcomer's empty profile gives way to the one that they left off with.
  const own = local[local.length - 1];
  const staysActive =
    own && (played.includes(own.profileId) || bringing.size === 0);
  const active = staysActive
    ? own
    : (merged.get(activeId) ?? [...merged.values()].pop());
  return [
    ...blank.flatMap(({ profileId }) => removeProfile(profileId)),
    ...[...merged.values()]
      .filter((profile) => !stored.has(JSON.stringify(profile)))
      .flatMap(putProfile),
    ...(active ? [activate(active.profileId)] : []),
    // In two steps, since one profile may move to the id that another leaves.
    ...moved.map(([id, { profileId }]) => [
      'UPDATE incoming_session SET profile_id = ? WHERE profile_id = ?',
      [`>${profileId}`, id],
    ]),
    [
      "UPDATE incoming_session SET profile_id = SUBSTR(profile_id, 2) WHERE profile_id LIKE '>%'",
      [],
    ],
  ];
}
