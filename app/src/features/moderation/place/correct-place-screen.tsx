import { useState } from 'react';
import {
  api,
  check,
  DISTRICT_LEVELS,
  PLACE_TYPES,
  type PlaceCase,
  type Point,
} from '@rental/domain';
import { DistrictPickers } from '../../../components/districts/district-pickers';
import { Loaded } from '../../../components/loading/loaded';
import { Map } from '../../../components/map/map';
import { PIN } from '../../../components/map/pin';
import { fieldMessage } from '../../../components/actions/messages';
import { useAction } from '../../../components/actions/use-action';
import { useUnsentText } from '../../../components/forms/use-unsent-text';
import { change } from '../../../data/change';
import { failedWith } from '../../../data/failure';
import { useApi } from '../../../data/queries';
import type { ScreenProps } from '../../../routes';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipChoice } from '../../../ui/chip';
import { Field, TextField } from '../../../ui/field';
import { ScrollScreen } from '../../../ui/screen';
import { toast } from '../../../ui/toast';
import { RADIUS } from '../../../ui/tokens';
import { NoteField } from '../case/note-field';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';

const TEXT_LABELS = { addressText: 'address', floor: 'floor', unit: 'unit' } as const;

function Correction({ place }: { place: PlaceCase }) {
  const t = useTexts();
  // Only what was changed is sent, so that a colleague's correction of another field stands.
  const [changes, setChanges] = useState<Partial<PlaceCase>>({});
  const [note, setNote] = useState('');
  const [camera] = useState({ lat: place.lat, lon: place.lon, zoom: 16 });
  const changed = Object.keys(changes).length > 0;
  const leave = useUnsentText(changed);

  const shown = { ...place, ...changes };
  const edit = (more: Partial<PlaceCase>) => setChanges((before) => ({ ...before, ...more }));
  const movePin = ({ lat, lon }: Point) => edit({ lat, lon, approximate: false });

  const input = { ...changes, id: place.id, version: place.version, note };
  const { errors = [] } = check(api.correctPlace.input, input, new Date());
  const messages = Object.fromEntries(errors.map((error) => [error.field, fieldMessage(error)]));
  const save = useAction(async () => {
    try {
      await change('correctPlace', input, { andWait: true });
    } catch (error) {
      if (!failedWith(error, 'stale_version')) throw error;
      return toast(t('place.changedMeanwhile'));
    }
    toast(t('log.correct_place'));
    leave();
  });

  const textField = (name: keyof typeof TEXT_LABELS) => (
    <TextField
      label={t(`translation:addPlace.${TEXT_LABELS[name]}`)}
      value={shown[name] ?? ''}
      onChangeText={(text) => edit({ [name]: text })}
      error={messages[name]}
      autoCorrect={false}
    />
  );
  const pin = { ...PIN, label: t('translation:addPlace.pin'), onMove: movePin };

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('translation:common.save')}
          disabled={!changed}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <Card>
        <ChipChoice
          label={t('translation:common.placeType')}
          options={PLACE_TYPES.map((value) => ({
            value,
            label: t(`translation:common.types.${value}`),
          }))}
          value={shown.type}
          onChange={(type) => edit({ type })}
        />
        {textField('addressText')}
        <DistrictPickers
          value={shown}
          onChange={(district) =>
            edit(Object.fromEntries(DISTRICT_LEVELS.map((level) => [level, district[level] ?? ''])))
          }
          errors={messages}
        />
        {textField('floor')}
        {/* A unit that the reviewers left out is never added. */}
        {place.unit !== null && textField('unit')}
      </Card>
      <Field label={pin.label} hint={t('place.pinHelp')} error={messages.lat ?? messages.lon}>
        <Map
          label={t('translation:place.map')}
          camera={camera}
          markers={[{ ...pin, lat: shown.lat, lon: shown.lon }]}
          onPress={movePin}
          style={{ height: 320, borderRadius: RADIUS.card }}
        />
      </Field>
      <NoteField note={note} setNote={setNote} />
    </ScrollScreen>
  );
}

export function CorrectPlaceScreen({ route }: ScreenProps<'CorrectPlace'>) {
  const query = useApi('getPlaceCase', { id: route.params.id }, AS_SEEN);
  // After a merge this is another place, for which the changes were not meant.
  if (query.data) return <Correction key={query.data.id} place={query.data} />;
  return (
    <ScrollScreen>
      <Loaded query={query}>{() => null}</Loaded>
    </ScrollScreen>
  );
}
