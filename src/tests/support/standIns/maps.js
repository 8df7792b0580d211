// Google's view: it crashes without a key, and draws its children only once it is ready.
const {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} = require('react');

function MapView({ children, ref, ...props }) {
  const { phone } = globalThis;
  if (!phone.hasMapKey) throw new Error('API key not found');
  const [isReady, setReady] = useState(false);
  const [camera, setCamera] = useState(props.initialCamera);
  useImperativeHandle(ref, () => ({ setCamera }));
  const onReady = useEffectEvent(() => {
    setReady(true);
    props.onMapReady();
  });
  useEffect(() => {
    const timer = phone.isMapSlow ? undefined : setTimeout(onReady, 20);
    return () => clearTimeout(timer);
  }, [phone]);
  return createElement(
    'GoogleMap',
    { ...props, camera, testID: 'google-map' },
    isReady && children,
  );
}

const shape = (testID) =>
  function Shape(props) {
    return createElement(testID, { ...props, testID });
  };

module.exports = {
  __esModule: true,
  default: MapView,
  Marker: shape('google-marker'),
  Polyline: shape('google-line'),
  Polygon: shape('google-area'),
  PROVIDER_GOOGLE: 'google',
};
