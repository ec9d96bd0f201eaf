import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { districtLabel, TURKEY, type District } from '@rental/domain';
import { locate } from '../../data/locate';
import { usePorts } from '../../data/ports-context';
import { PUBLIC } from '../../data/query-client';
import type { Camera } from '../../platform/map/types';

/** Where the map looks: at each newly chosen district, or at Turkey, until it is sent elsewhere. */
export function useCamera(district: Partial<District>) {
  const { geocoder } = usePorts();
  const focused = useIsFocused();
  const label = districtLabel(district);
  const { data: home } = useQuery({
    queryKey: [PUBLIC, 'locate', label],
    queryFn: (): Promise<Camera> | Camera =>
      label ? locate(geocoder, district).catch(() => TURKEY) : TURKEY,
    enabled: focused,
  });
  const [aim, setAim] = useState<{ label: string; camera: Camera }>();
  const moveTo = (camera: Camera) => setAim({ label, camera: { ...camera } });

  if (home && focused && aim?.label !== label) moveTo(home);
  return { camera: aim?.camera, moveTo, showDistrict: () => home && moveTo(home) };
}
