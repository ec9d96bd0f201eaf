import { Marker, type Map } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type MouseEvent } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from './types';

const NUDGE_PIXELS: Record<string, [number, number]> = {
  ArrowLeft: [-10, 0],
  ArrowRight: [10, 0],
  ArrowUp: [0, -10],
  ArrowDown: [0, 10],
};

const BARE_BUTTON = {
  display: 'block',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};

export function WebMarker({ map, marker }: { map: Map; marker: MapMarker }) {
  const { lat, lon, label, view, onPress, onMove } = marker;
  const [pin] = useState(() =>
    new Marker({ element: document.createElement('div'), draggable: !!onMove }).setLngLat([
      lon,
      lat,
    ]),
  );
  const reportDrop = useEffectEvent(() =>
    onMove?.({ lat: pin.getLngLat().lat, lon: pin.getLngLat().lng }),
  );

  useEffect(() => {
    pin.addTo(map);
    // The control inside has the name and the focus; MapLibre would make its frame a second one.
    for (const name of ['role', 'aria-label', 'tabindex']) pin.getElement().removeAttribute(name);
    const drops = pin.on('dragend', () => reportDrop());
    return () => {
      drops.unsubscribe();
      pin.remove();
    };
  }, [map, pin]);
  useEffect(() => void pin.setLngLat([lon, lat]), [pin, lat, lon]);

  function press(event: MouseEvent) {
    event.stopPropagation();
    onPress?.();
  }
  function nudge(event: KeyboardEvent) {
    const by = NUDGE_PIXELS[event.key];
    if (!by || !onMove) return;
    event.preventDefault();
    event.stopPropagation();
    const { x, y } = map.project([lon, lat]);
    const to = map.unproject([x + by[0], y + by[1]]);
    onMove({ lat: to.lat, lon: to.lng });
  }

  return createPortal(
    onPress || onMove ? (
      <button
        type="button"
        aria-label={label}
        style={BARE_BUTTON}
        onClick={press}
        onKeyDownCapture={nudge}
      >
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {view}
      </div>
    ),
    pin.getElement(),
  );
}
