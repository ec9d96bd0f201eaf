import { useNavigation } from '@react-navigation/native';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filters, missingAddress } from '../../data/filters';
import { Button } from '../../ui/button';
import { Divider, ListCard } from '../../ui/card';
import { Cell, Row, Stack } from '../../ui/layout';
import { InviteRow } from '../../ui/list-row';
import { Heading, Text } from '../../ui/text';

interface Props {
  typed: string;
  /** What there is instead. */
  children?: ReactNode;
}

export const NoPlaces = observer(function NoPlaces({ typed, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { district, type, narrowed } = filters;

  function addPlace() {
    runInAction(() => missingAddress.set({ ...district, type, addressText: typed }));
    navigation.navigate('Tabs', { screen: 'Add' });
  }

  return (
    <Stack gap="l">
      <Row wrap>
        <Cell min={160}>
          <Heading variant="cardTitle">{t('search.empty')}</Heading>
          <Text variant="detail" color="muted">
            {t(narrowed ? 'search.emptyFiltered' : 'search.emptyBody')}
          </Text>
        </Cell>
        <Button icon={Plus} label={t('search.addThisPlace')} onPress={addPlace} />
      </Row>
      {narrowed ? (
        <ListCard tone="soft">
          <InviteRow
            icon={FunnelX}
            label={t('search.clearFilters')}
            detail={t('search.clearFiltersAbout')}
            onPress={() => filters.set({ type: undefined, minRating: undefined })}
          />
        </ListCard>
      ) : (
        children && <Divider />
      )}
      {children}
      {district.city !== undefined && (
        <ListCard tone="soft">
          <InviteRow
            icon={MapPin}
            label={t('search.searchEverywhere')}
            detail={t('search.searchEverywhereAbout')}
            onPress={() => filters.set({ district: {} })}
          />
        </ListCard>
      )}
    </Stack>
  );
});
