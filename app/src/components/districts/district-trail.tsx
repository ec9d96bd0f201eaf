import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { DISTRICT_LEVELS, type District } from '@rental/domain';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SPACE } from '../../ui/tokens';
import { districtAbove } from './district-list';

/** City, county and neighbourhood, each a link to its places. */
export function DistrictTrail({ district }: { district: District }) {
  return (
    <Row wrap gap="xs" style={{ marginVertical: -SPACE.m }}>
      {DISTRICT_LEVELS.map((level) => {
        const params = { ...districtAbove(level, district), [level]: district[level] };
        return (
          <Fragment key={level}>
            {level !== 'city' && <Icon glyph={ChevronRight} size={14} />}
            <Button kind="quiet" label={district[level]} to={{ screen: 'Tabs', params: { screen: 'Search', params } }} />
          </Fragment>
        );
      })}
    </Row>
  );
}
