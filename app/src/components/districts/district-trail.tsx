import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { DISTRICT_LEVELS, type District } from '@rental/domain';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { BackButton } from '../../ui/title-bar';
import { SPACE } from '../../ui/tokens';
import { districtAbove } from './district-list';

/** The ways out of a wide page: back, or to the places of its city, county or neighbourhood. */
export function DistrictTrail({ district }: { district: District }) {
  return (
    <Row wrap gap="xs" style={{ margin: -SPACE.m }}>
      <BackButton />
      {DISTRICT_LEVELS.map((level) => {
        const params = { ...districtAbove(level, district), [level]: district[level] };
        return (
          <Fragment key={level}>
            {level !== 'city' && <Icon glyph={ChevronRight} size={14} />}
            <Button
              kind="quiet"
              label={district[level]}
              to={{ screen: 'Tabs', params: { screen: 'Search', params } }}
            />
          </Fragment>
        );
      })}
    </Row>
  );
}
