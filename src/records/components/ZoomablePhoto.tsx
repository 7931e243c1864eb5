import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { INITIAL_ZOOM, panZoom, scaleZoom } from '../photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

type Props = { uri: string };

/** Fills the window. A pinch or a double tap zooms, and a drag pans. */
const ZoomablePhoto = ({ uri }: Props) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = { width, height };
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
      setZoom(current => scaleZoom(current, scaleChange, { x, y }, size)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX: x, changeY: y }) =>
      setZoom(current => panZoom(current, { x, y }, size)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) =>
      setZoom(current =>
        current.scale > 1
          ? INITIAL_ZOOM
          : scaleZoom(current, DOUBLE_TAP_SCALE, { x, y }, size),
      ),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];

  return (
    <GestureDetector gesture={gesture}>
      {/* Untransformed, so that gesture coordinates are those of the window. */}
      <View collapsable={false} style={size}>
        <Image
          accessible
          aria-label={t('detailChips.photo.preview')}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode a local file at the window's resolution.
          resizeMethod="scale"
          style={[size, { transform }]}
        />
      </View>
    </GestureDetector>
  );
};

export default ZoomablePhoto;
