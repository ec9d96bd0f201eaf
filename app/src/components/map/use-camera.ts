import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  closeUp,
  districtLabel,
  TURKEY,
  ZOOM_FOR,
  type District,
  type Point,
} from '@rental/domain';
import { locate } from '../../data/locate';
import { usePorts } from '../../data/ports-context';
import { PUBLIC } from '../../data/query-client';
import type { Camera } from '../../platform/map/types';

/** Fits the map beside the list on the narrowest wide screen. */
const FOUND_ACROSS_POINTS = 400;

/** Where the map looks: at what was found, or else the chosen district or Turkey, until it is sent elsewhere. */
export function useCamera(district: Partial<District>, found: Point[] = []) {
  const { geocoder } = usePorts();
  const focused = useIsFocused();
  const label = districtLabel(district);
  const { data: home } = useQuery({
    queryKey: [PUBLIC, 'locate', label],
    queryFn: (): Promise<Camera> | Camera =>
      label ? locate(geocoder, district).catch(() => TURKEY) : TURKEY,
    enabled: focused,
  });
  const [first] = found;
  const wanted = first
    ? (closeUp(found, FOUND_ACROSS_POINTS) ?? {
        lat: first.lat,
        lon: first.lon,
        zoom: ZOOM_FOR.neighbourhood,
      })
    : home;
  const reason = [label, first?.lat, first?.lon].join();
  const [aim, setAim] = useState<{ reason: string; camera: Camera }>();
  const moveTo = (camera: Camera) => setAim({ reason, camera: { ...camera } });

  if (wanted && focused && aim?.reason !== reason) moveTo(wanted);
  return { camera: aim?.camera, moveTo, showDistrict: () => home && moveTo(home) };
}
