import {
  Map,
  NavigationControl,
  ScaleControl,
  setWorkerUrl,
  type MapMouseEvent,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { outlineStyle } from './outline-style';
import type { MapCanvasProps } from './types';
import { WebMarker } from './web-marker';

// Metro does not emit MapLibre's worker, so the build copies it there.
setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

/** MapLibre's tiles are twice the usual width, so its zooms are one lower. */
const ZOOM_OFFSET = 1;

/** Closer than this, a picture of the outline shows neither coast nor names. */
const CLOSEST_OUTLINE_PICTURE = 11.5;

export default function MapCanvas(props: MapCanvasProps) {
  const { label, camera, markers, still, styleUrl, colors } = props;
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();

  const view = useMemo(() => {
    const zoom = still && !styleUrl ? Math.min(camera.zoom, CLOSEST_OUTLINE_PICTURE) : camera.zoom;
    return { center: { lat: camera.lat, lng: camera.lon }, zoom: zoom - ZOOM_OFFSET };
  }, [camera, still, styleUrl]);

  const fail = useEffectEvent(props.onFail);
  const reportPress = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target instanceof HTMLCanvasElement)
      props.onPress?.({ lat: lngLat.lat, lon: lngLat.lng });
  });
  const reportView = useEffectEvent((moved: Map) => {
    const [[west, south], [east, north]] = moved.getBounds().toArray();
    props.onViewChange?.({
      box: { west, south, east, north },
      zoom: moved.getZoom() + ZOOM_OFFSET,
    });
  });
  const open = useEffectEvent((element: HTMLElement) => {
    const opened = new Map({
      container: element,
      ...view,
      interactive: !still,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      maxZoom: 19,
      attributionControl: { compact: false },
      locale: {
        'Map.Title': label,
        'NavigationControl.ZoomIn': t('common.zoomIn'),
        'NavigationControl.ZoomOut': t('common.zoomOut'),
      },
    });
    opened.touchZoomRotate.disableRotation();
    if (!still)
      opened
        .addControl(new NavigationControl({ showCompass: false }))
        .addControl(new ScaleControl());
    opened.on('click', (event) => reportPress(event));
    opened.on('moveend', () => reportView(opened));
    // One missing tile leaves a usable map; a missing style or WebGL does not.
    opened.on('error', (event) => {
      if (!('sourceId' in event)) fail();
    });
    setMap(opened);
    return opened;
  });

  useEffect(() => {
    try {
      const opened = container.current && open(container.current);
      return () => opened?.remove();
    } catch {
      return fail();
    }
  }, []);
  useEffect(
    () => void map?.setStyle(styleUrl ?? outlineStyle(colors), { diff: false }),
    [map, styleUrl, colors],
  );
  useEffect(() => void map?.easeTo({ ...view, duration: 300 }), [map, view]);

  return (
    <>
      <link rel="stylesheet" href="/vendor/maplibre-gl.css" precedence="default" />
      <div
        ref={container}
        style={{ position: 'absolute', inset: 0, colorScheme: 'light', color: 'black' }}
      />
      {map && markers.map((marker) => <WebMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}
