import { CommonActions } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { districtLabel, LENGTHS, type BuildingDetail } from '@rental/domain';
import { byName } from '../../components/buildings/building-texts';
import { UnlessSuspended } from '../../components/account/cannot-write';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { LoadFailure } from '../../components/loading/loaded';
import { useApi } from '../../data/queries';
import { randomId } from '../../platform/random-id';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ChipChoice } from '../../ui/chip';
import { CellError, FieldGroup, TextCell } from '../../ui/field-group';
import { Stack } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { dotted, Heading, Text } from '../../ui/text';
import { TypeChoice, UnitCells, UnitNotes } from './unit-fields';
import { useAddressForm } from './use-address-form';
import { useNewPlace } from './use-new-place';

/** People type "B" as often as "B Blok". */
const withBlock = (estate: string, block: string) =>
  `${estate} ${/^\s*\S+\s*$/.test(block) && !/blo/i.test(block) ? `${block} Blok` : block}`;

interface Props {
  building: BuildingDetail;
  accountId: string;
  onDone: () => void;
}

const UnitForm = observer(function UnitForm({ building, ...options }: Props) {
  const { t } = useTranslation();
  const [placeId] = useState(randomId);
  const [block, setBlock] = useState('');
  const { proceed, busy, sheet } = useNewPlace({ placeId, sameUnitOnly: true, ...options });
  const { city, county, neighbourhood, addressText, types, blocks } = building;
  const { form, set } = useAddressForm({
    city,
    county,
    neighbourhood,
    addressText,
    type: types[0],
  });
  const { control, handleSubmit, formState } = form;
  const typed = useWatch({ control });

  // A known block has a door and a pin of its own.
  const id = blocks.find(({ name }) => name === block)?.id ?? '';
  const { data: known, isFetching } = useApi('getBuilding', { id }, { enabled: id !== '' });
  const own = known && { addressText: known.addressText, neighbourhood: known.neighbourhood };
  const { lat, lon, approximate } = known ?? building;

  function chooseBlock(name: string) {
    setBlock(name);
    set('addressText', withBlock(addressText, name));
  }

  const next = handleSubmit((valid) =>
    proceed('review', { ...valid, ...own }, { lat, lon, approximate }),
  );
  return (
    <ScrollScreen
      white
      footer={
        <Button
          label={t('write.next')}
          endIcon={ArrowRight}
          busy={busy || isFetching}
          onPress={next}
        />
      }
    >
      <Stack gap="xs">
        <Heading variant="title">{t('addPlace.whichUnit')}</Heading>
        <Text color="muted">{dotted(building.title, districtLabel(building))}</Text>
      </Stack>
      <TypeChoice control={control} />
      <Stack gap="s">
        {blocks.length > 0 && (
          <ChipChoice
            label={t('addPlace.knownBlocks')}
            options={[...blocks].sort(byName).map(({ name }) => ({ value: name, label: name }))}
            value={block}
            onChange={chooseBlock}
          />
        )}
        <FieldGroup>
          {building.kind === 'estate' && (
            <TextCell
              label={t('addPlace.block')}
              value={block}
              maxLength={LENGTHS.unit.max}
              onChangeText={chooseBlock}
            />
          )}
          <UnitCells control={control} />
        </FieldGroup>
        <CellError label={t('addPlace.address')} error={formState.errors.addressText?.message} />
        <UnitNotes control={control} address={{ ...typed, ...own }} />
      </Stack>
      {sheet}
    </ScrollScreen>
  );
});

/** The way into a review from a known building, which leaves only the unit to ask. */
export function AddUnitScreen({ route, navigation }: ScreenProps<'AddUnit'>) {
  const { t } = useTranslation();
  const { data, error, refetch } = useApi('getBuilding', { id: route.params.buildingId });

  /** From beneath the review, so that Back from there leads to the building. */
  const leaveStack = () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  return (
    <SignedInScreen reason={t('write.signIn')}>
      {(user) =>
        data ? (
          <UnlessSuspended>
            <UnitForm building={data} accountId={user.id} onDone={leaveStack} />
          </UnlessSuspended>
        ) : (
          <ScrollScreen>
            {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
          </ScrollScreen>
        )
      }
    </SignedInScreen>
  );
}
