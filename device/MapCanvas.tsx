import { Camera, Map } from '@maplibre/maplibre-react-native';

import type { MapCanvasProps } from '../ui/map/createPinMap';

export function NativeMapCanvas({ mapStyle, center, zoom }: MapCanvasProps) {
  return (
    // Unlike the default surface view, a texture view is clipped by the card's rounded corners.
    <Map mapStyle={mapStyle} androidView="texture" attribution={false} logo={false}>
      <Camera initialViewState={{ center, zoom }} center={center} zoom={zoom} />
    </Map>
  );
}
