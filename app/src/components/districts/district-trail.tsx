import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { DISTRICT_LEVELS, type District } from '@rental/domain';
import { searchWith } from '../../routes';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { BackButton } from '../../ui/title-bar';
import { SPACE } from '../../ui/tokens';
import { districtAbove } from './district-list';

const linksUp = (district: District) =>
  DISTRICT_LEVELS.map((level) => ({
    label: district[level],
    to: searchWith({ ...districtAbove(level, district), [level]: district[level] }),
  }));

/** The ways out of a wide page: back, or to the places of its city, county or neighbourhood. */
export function DistrictTrail({ district }: { district: District }) {
  return (
    <Row wrap gap="xs" style={{ margin: -SPACE.m }}>
      <BackButton />
      {linksUp(district).map((link, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon glyph={ChevronRight} size={14} />}
          <Button kind="quiet" {...link} />
        </Fragment>
      ))}
    </Row>
  );
}

/** The same ways on a phone, whose header has no room for them. */
export function DistrictsAround({ district }: { district: District }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={{ paddingTop: SPACE.l }}>
      <Heading>{t('search.around')}</Heading>
      <Row wrap style={{ rowGap: 0 }}>
        {linksUp(district)
          .reverse()
          .map((link, index) => (
            <Chip key={index} tone="soft" icon={index === 0 ? MapPin : undefined} {...link} />
          ))}
      </Row>
    </Stack>
  );
}
