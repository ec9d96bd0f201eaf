import { ScrollView } from 'react-native';
import { MAX_ZOOM, type ZoomableProps } from './pinch';

/** iOS zooms a scroll view by itself, and a browser zooms the page. */
export function Zoomable({ children }: ZoomableProps) {
  return <ScrollView maximumZoomScale={MAX_ZOOM}>{children}</ScrollView>;
}
