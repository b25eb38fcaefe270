/** Google's map as plain views. `cameraMoves` lists where it was told to look. */
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const cameraMoves = [];
  const view = testID =>
    function GoogleView(props) {
      return createElement('View', { testID, ...props });
    };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      setCamera: camera => cameraMoves.push(camera),
      animateCamera: camera => cameraMoves.push(camera),
      getCamera: async () => cameraMoves.at(-1),
    }));
    return view('google-map')(props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: view('google-marker'),
    Polyline: view('google-line'),
    PROVIDER_GOOGLE: 'google',
    cameraMoves,
  };
});
