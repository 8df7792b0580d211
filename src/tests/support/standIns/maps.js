// Google's view. It crashes without a key, draws its children only once it is ready, and reports the
// app's own camera moves like the user's. Two faults come and go with the installed native source.
const fs = require('node:fs');
const path = require('node:path');

const {
  createContext,
  createElement,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} = require('react');
const { Platform } = require('react-native');

const nativeSource = (file) =>
  fs.readFileSync(path.join(process.cwd(), 'node_modules/react-native-maps', file), 'utf8');

/** A child inserted before others takes the place of one, which then stays on the map for good. */
const overwritesChildren =
  Platform.OS === 'android' &&
  nativeSource('android/src/main/java/com/rnmaps/maps/MapView.java').includes('features.set(');
/** A polygon is redrawn only when its number of points changes. */
const freezesPolygons =
  Platform.OS === 'ios' &&
  !/coordinates\.at\(i\)\.latitude\s*!=/.test(
    nativeSource('ios/AirGoogleMaps/RNMapsGooglePolygonView.mm'),
  );

/** The native list of children, which React changes by index, and all that is on the map. */
function nativeChildren() {
  const features = [];
  const drawn = new Set();
  let mounted = [];
  let reported = [];
  return {
    drawn,
    report: (feature) => reported.push(feature),
    commit() {
      for (let index = mounted.length - 1; index >= 0; index--)
        if (!reported.includes(mounted[index])) drawn.delete(features.splice(index, 1)[0]);
      reported.forEach((feature, index) => {
        if (mounted.includes(feature)) return;
        features.splice(index, overwritesChildren ? 1 : 0, feature);
        drawn.add(feature);
      });
      [mounted, reported] = [reported, []];
    },
  };
}

const MapContext = createContext(null);

function MapView({ children, ref, ...props }) {
  const { phone } = globalThis;
  if (!phone.hasMapKey) throw new Error('API key not found');
  const [isReady, setReady] = useState(false);
  const [camera, setCamera] = useState(props.initialCamera);
  const [firstScheme] = useState(props.userInterfaceStyle);
  const [native] = useState(nativeChildren);
  useImperativeHandle(ref, () => ({ setCamera }));
  useLayoutEffect(() => native.commit());

  const onReady = useEffectEvent(() => {
    setReady(true);
    props.onMapReady();
  });
  useEffect(() => {
    const timer = phone.isMapSlow ? undefined : setTimeout(onReady, 20);
    return () => clearTimeout(timer);
  }, [phone]);

  const onIdle = useEffectEvent(({ center, zoom, isGesture = false }) => {
    const longitudeDelta = (360 * 360) / (256 * 2 ** zoom);
    props.onRegionChangeComplete({ ...center, latitudeDelta: 0, longitudeDelta }, { isGesture });
  });
  useEffect(() => {
    const timer = isReady ? setTimeout(() => onIdle(camera), 5) : undefined;
    return () => clearTimeout(timer);
  }, [isReady, camera]);

  return createElement(
    'GoogleMap',
    {
      ...props,
      testID: 'google-map',
      camera,
      scheme: Platform.OS === 'android' ? firstScheme : props.userInterfaceStyle,
      drawn: native.drawn,
      dragTo: (center) => setCamera({ ...camera, center, isGesture: true }),
    },
    // A new value each time, so that every child reports its place in every commit.
    createElement(MapContext, { value: { native } }, isReady && children),
  );
}

const shape = (testID) =>
  function Shape(props) {
    const { native } = use(MapContext);
    const [feature] = useState(() => new Map([['kind', testID]]));
    useLayoutEffect(() => {
      const isFrozen =
        freezesPolygons &&
        testID === 'google-area' &&
        feature.get('coordinates')?.length === props.coordinates.length;
      if (!isFrozen) feature.set('coordinates', props.coordinates ?? [props.coordinate]);
      feature.set('name', props.accessibilityLabel);
      native.report(feature);
    });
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
