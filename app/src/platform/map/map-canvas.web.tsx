import {
  LngLatBounds,
  Map,
  NavigationControl,
  ScaleControl,
  setWorkerUrl,
  type MapMouseEvent,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAP_EXTENT, type Box } from '@rental/domain';
import { controlsCss } from './controls-css';
import { boxWithNames, keepNamesClear, showOutline } from './outline-map';
import { showStreets, watchForFailure } from './street-map';
import type { Camera, MapCanvasProps } from './types';
import { WebMarker } from './web-marker';

// The bundler does not emit MapLibre's worker, so the build copies it there.
setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

/** MapLibre's tiles are twice the usual width, so its zooms are one lower. */
const ZOOM_OFFSET = 1;

const toBounds = ({ west, south, east, north }: Box) =>
  new LngLatBounds([west, south, east, north]);

function move(map: Map, camera: Camera, duration = 0) {
  if ('west' in camera) map.fitBounds(toBounds(camera), { linear: true, duration });
  else map.easeTo({ center: [camera.lon, camera.lat], zoom: camera.zoom - ZOOM_OFFSET, duration });
}

export default function MapCanvas(props: MapCanvasProps) {
  const { label, camera, markers, still, styleUrl, colors } = props;
  const { t, i18n } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const widens = props.withSurroundings === true && styleUrl === null;

  const fail = useEffectEvent(props.onFail);
  const failStreets = useEffectEvent(props.onStreetsFail);
  const reportPress = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target instanceof HTMLCanvasElement)
      props.onPress?.({ lat: lngLat.lat, lon: lngLat.lng });
  });
  const reportView = useEffectEvent((moved: Map) => {
    const [[west, south], [east, north]] = moved.getBounds().toArray();
    const zoom = moved.getZoom() + ZOOM_OFFSET;
    // Behind another screen the map has no size, and MapLibre makes one up.
    if (container.current?.clientWidth)
      props.onViewChange?.({ box: { west, south, east, north }, zoom });
  });
  const open = useEffectEvent((element: HTMLElement) => {
    const opened = new Map({
      container: element,
      interactive: !still,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      maxBounds: toBounds(MAP_EXTENT),
      maxZoom: 19,
      attributionControl: { compact: false },
      locale: {
        'Map.Title': label,
        'NavigationControl.ZoomIn': t('common.zoomIn'),
        'NavigationControl.ZoomOut': t('common.zoomOut'),
      },
    });
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    opened.addControl(new ScaleControl({ maxWidth: 72 }));
    if (!still) opened.addControl(new NavigationControl({ showCompass: false }), 'bottom-left');
    opened.on('click', (event) => reportPress(event));
    opened.on('moveend', () => reportView(opened));
    move(opened, camera);
    setMap(opened);
    return opened;
  });

  // MapLibre takes its words only when it opens.
  useEffect(() => {
    try {
      const opened = container.current && open(container.current);
      return () => opened?.remove();
    } catch {
      return fail();
    }
  }, [i18n.language]);
  useEffect(() => {
    if (!map || styleUrl === undefined) return;
    if (styleUrl) return showStreets(map, styleUrl, () => failStreets());
    showOutline(map, colors);
    return watchForFailure(map, () => fail());
  }, [map, styleUrl, colors]);
  useEffect(() => {
    if (!map) return;
    if (widens && 'lat' in camera)
      void boxWithNames(camera).then(
        (box) => move(map, box),
        () => fail(),
      );
    else move(map.resize(), camera, 400);
  }, [map, camera, widens]);
  useEffect(() => map && keepNamesClear(map, markers), [map, markers]);

  return (
    <>
      <link rel="stylesheet" href="/vendor/maplibre-gl.css" precedence="default" />
      <style>{controlsCss(colors)}</style>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map((marker) => <WebMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}
